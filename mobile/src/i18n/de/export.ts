import type { Catalog } from '../en';

export const exportCatalog: Catalog['export'] = {
  title: 'Alle Daten exportieren',
  subtitle: 'Tagebuch und Fotos als ZIP-Datei',
  introduction: { title: 'Deine Daten gehören dir', message: 'Als Sicherung oder für dein neues Handy.' },
  contents: {
    diary: { title: 'Alle Einträge', subtitle: 'Als JSON-Dateien zum Wiederherstellen' },
    tables: { title: 'Tabellen', subtitle: 'Gewicht, Injektionen und Check-ins als CSV' },
    photos: { title: 'Alle Fotos', subtitle: 'Auch die, die nur auf diesem Gerät liegen' },
    account: { title: 'Dein Konto', subtitle: 'Mit Einwilligung und Gruppe (nur online)' },
  },
  notEncrypted: 'Die Datei ist nicht verschlüsselt. Bewahre sie dort auf, wo nur du Zugriff hast.',
  create: 'Export erstellen',
  creating: 'Dein Export wird erstellt',
  failed:
    'Der Export ließ sich nicht erstellen. Prüfe den freien Speicher deines Handys und versuch es noch einmal.',
  ready: {
    title: 'Dein Export ist fertig',
    message_one: 'Speichere ihn außerhalb von Etappe. Die App löscht ihre Kopie beim nächsten Start.',
    message_other:
      'Er besteht aus {{count}} Teilen. Speichere jeden außerhalb von Etappe. Die App löscht ihre Kopie beim nächsten Start.',
  },
  savePart_one: 'Export speichern',
  savePart_other: 'Teil {{partNumber}} von {{count}} speichern',
  share: '{{fileName}} teilen oder speichern',
  shareFailed: 'Die Datei ließ sich nicht teilen. Bitte versuch es noch einmal.',
  omissions: {
    account:
      'Kontodaten, Einwilligung und Gruppe fehlen, weil der Server sie nicht geliefert hat. Exportiere noch einmal, wenn du online bist.',
    photos_one: '{{count}} Foto fehlt: Es liegt nicht auf diesem Handy und ließ sich nicht laden.',
    photos_other: '{{count}} Fotos fehlen: Sie liegen nicht auf diesem Handy und ließen sich nicht laden.',
  },
  fileName: 'Etappe-Export-{{date}}.zip',
  partFileName: 'Etappe-Export-{{date}}-Teil-{{partNumber}}-von-{{partCount}}.zip',
  csvFileNames: { weights: 'gewicht.csv', injections: 'injektionen.csv', checkIns: 'check-ins.csv' },
  readme: `Dein Etappe-Tagebuch

csv/de        Gewicht, Injektionen und Check-ins für eine deutsche Tabellenkalkulation
csv/en        Dieselben Tabellen für eine englische Tabellenkalkulation
photos        Deine Fotos
data          Alle Einträge als JSON
account.json  Dein Konto, deine Einwilligung und deine Gruppe

Zum Wiederherstellen öffnest du in Etappe die Einstellungen, wählst den Import und dann diese ZIP-Datei.
Hat der Export mehrere Teile, wähle alle aus.`,
};
