import type { Catalog } from '../en';

export const importCatalog: Catalog['import'] = {
  title: 'Daten importieren',
  introduction: {
    title: 'Bring deinen Verlauf mit',
    message: 'Schon länger dabei? Du musst nichts abtippen.',
  },
  privacy: 'Die Datei wird auf diesem Handy gelesen. Bevor etwas gespeichert wird, siehst du eine Vorschau.',
  csv: {
    title: 'CSV-Datei importieren',
    subtitle: 'Gewicht und Injektionen aus einer Tabelle, von der Waage oder aus Apps wie Shotsy',
  },
  reading: { title: 'Deine Datei wird gelesen', message: 'Noch wird nichts gespeichert.' },
  readFailed: 'Die Datei ließ sich nicht öffnen. Speichere sie auf diesem Handy und versuch es noch einmal.',
  fileError: 'Mit dieser Datei klappt es nicht',
  chooseAnother: 'Andere Datei wählen',
  csvErrors: {
    fileTooLarge: 'Die Datei ist größer als 10 MB. Teile sie in kleinere Dateien auf.',
    notUtf8:
      'Die Datei ist kein UTF-8-Text. Öffne sie in deiner Tabellenkalkulation und speichere sie als „CSV UTF-8“. Eine ZIP-Datei musst du erst entpacken.',
    emptyFile: 'Die Datei ist leer. Exportiere sie noch einmal.',
    tooManyRows: 'Die Datei hat mehr als 50.000 Zeilen. Teile sie in kleinere Dateien auf.',
    noDateColumn:
      'Die Datei hat keine Datumsspalte. Setze eine Kopfzeile über die Werte und nenne die Spalte „Datum“.',
    noValueColumn:
      'Die Datei hat keine Spalte für Gewicht oder Medikament. Nenne die Spalte „Gewicht“ oder „Medikament“.',
    duplicateColumn:
      'Die Spalte „{{columnName}}“ kommt zweimal vor. Entferne eine davon oder benenne sie um.',
    severalPeople:
      'In der Spalte „{{columnName}}“ stehen mehrere Namen. Entferne die Zeilen anderer Personen oder, wenn alle Zeilen von dir sind, die Spalte.',
    malformedQuotes:
      'In Zeile {{lineNumber}} steht ein Anführungszeichen falsch. Korrigiere es und speichere die Datei neu.',
  },
  questions: {
    unitTitle: 'In welcher Einheit steht das Gewicht?',
    unitMessage: 'Das geht aus der Datei nicht hervor.',
    units: { kg: 'Kilogramm (kg)', lb: 'Pfund (lb)' },
    dateTitle: 'Welcher Tag ist {{text}}?',
    dateMessage:
      'Aus der Datei geht nicht hervor, ob Tag oder Monat vorne steht. Deine Antwort gilt für alle Zeilen.',
    medicationTitle: 'Zu welchem Medikament gehört die Dosis?',
    medicationMessage:
      'Die Datei nennt keines. Wählst du eines, wird aus jeder Zeile mit Dosis eine Injektion.',
    noMedication: 'Weglassen',
  },
  preview: {
    weights: 'Gewichte',
    injections: 'Injektionen',
    duplicates: 'Duplikate',
    newMedications: 'Neue Medikamente',
    isCurrent: 'Ich nehme {{name}} aktuell',
    currentHint: 'Mit Fälligkeit und Erinnerungen',
    archivedHint: 'Sonst wird es archiviert, ohne Erinnerungen',
    ignoredColumns: 'Spalten, die nicht importiert werden',
    skippedLines_one: '{{count}} Zeile mit übersprungenem Eintrag',
    skippedLines_other: '{{count}} Zeilen mit übersprungenem Eintrag',
    skippedLine: 'Zeile {{lineNumber}}: {{reason}}',
    skippedHint: 'Du kannst die Datei korrigieren und noch einmal importieren. Nichts wird doppelt angelegt.',
    confirm_one: '{{count}} Eintrag importieren',
    confirm_other: '{{count}} Einträge importieren',
    nothingNew: 'In dieser Datei steht nichts Neues für dein Tagebuch.',
    importing: 'Wird importiert',
    failed: 'Es wurde nichts importiert. Prüfe den freien Speicher deines Handys und versuch es noch einmal.',
  },
  skipReasons: {
    extraCells: 'Mehr Werte als Spalten',
    invalidDate: 'Datum nicht lesbar',
    invalidTime: 'Uhrzeit nicht lesbar',
    dateOutOfRange: 'In der Zukunft oder vor 2000',
    invalidWeight: 'Gewicht nicht lesbar',
    weightOutOfRange: 'Nicht zwischen 20 und 400 kg',
    missingMedication: 'Kein Medikament genannt',
    unclearTakenStatus: 'Unklar, ob gespritzt wurde',
    textTooLong: 'Notiz, Name oder Dosis zu lang',
    otherTable: 'Hier beginnt eine weitere Tabelle, die nicht gelesen wird',
  },
  result: {
    title_one: '{{count}} Eintrag importiert',
    title_other: '{{count}} Einträge importiert',
    message: 'Dein Verlauf steht jetzt in deinem Tagebuch.',
    undo: 'Import rückgängig machen',
    undone: 'Import rückgängig gemacht',
  },
  restore: {
    title: 'Export wiederherstellen',
    subtitle: 'Eine ZIP-Datei aus Etappe mit Tagebuch und Fotos. Wähle alle Teile auf einmal.',
    exportDate: 'Export vom {{date}}',
    entities: {
      weight_entry: 'Gewichte',
      injection_log: 'Injektionen',
      check_in: 'Check-ins',
      question: 'Fragen',
      appointment: 'Termine',
      photo: 'Fotos',
    },
    mergeHint:
      'Der Export wird mit deinem Tagebuch zusammengeführt. Einträge, die du seitdem geändert oder gelöscht hast, bleiben so. Fotos, die nur auf dem Gerät lagen, bleiben auf diesem Handy.',
    missingParts_one:
      'Teil {{partNumbers}} von {{partCount}} fehlt. Du kannst den Rest jetzt wiederherstellen und diesen Teil später.',
    missingParts_other:
      'Die Teile {{partNumbers}} von {{partCount}} fehlen. Du kannst den Rest jetzt wiederherstellen und diese Teile später.',
    omittedPhotos_one: '{{count}} Foto war beim Erstellen dieses Exports nicht verfügbar.',
    omittedPhotos_other: '{{count}} Fotos waren beim Erstellen dieses Exports nicht verfügbar.',
    confirm: 'Wiederherstellen',
    restoring: 'Wird wiederhergestellt',
    failed:
      'Die Wiederherstellung wurde nicht fertig. Prüfe den freien Speicher deines Handys und versuch es noch einmal. Nichts wird doppelt angelegt.',
    resultTitle: 'Dein Export ist wiederhergestellt',
    resultMessage: 'Neue oder aktualisierte Einträge: {{recordCount}}\nFotos: {{photoCount}}',
    nothingNew: 'Dein Tagebuch hatte schon alles oder einen neueren Stand.',
  },
  restoreErrors: {
    notAnExport:
      '„{{fileName}}“ ist kein vollständiger Etappe-Export. Wähle die ZIP-Datei, die Etappe erstellt hat.',
    newerFormat: '„{{fileName}}“ stammt aus einer neueren Version von Etappe. Aktualisiere zuerst die App.',
    mixedExports:
      '„{{fileName}}“ gehört zu einem anderen Export. Stelle einen Export nach dem anderen wieder her.',
    tooLarge:
      '„{{fileName}}“ ist größer als jede Datei, die Etappe erstellt. Wähle die ursprünglichen Teile des Exports.',
    damagedFile:
      '„{{fileName}}“ ist beschädigt. Kopiere die Datei noch einmal auf dieses Handy oder erstelle einen neuen Export.',
    damagedEntry:
      'In „{{fileName}}“ fehlt {{path}} oder ist beschädigt. Nimm die Originaldatei oder erstelle einen neuen Export.',
    invalidRow:
      'In „{{fileName}}“ ist Eintrag {{rowNumber}} von {{path}} ungültig. Nimm die Originaldatei oder erstelle einen neuen Export.',
  },
};
