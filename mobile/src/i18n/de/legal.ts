import type { Catalog } from '../en';

export const legalCatalog: Catalog['legal'] = {
  settingsTitle: 'Datenschutz und Rechtliches',
  data: {
    title: 'Wo deine Daten sind',
    shortTitle: 'Deine Daten',
    sections: [
      {
        title: 'Auf deinem Handy',
        text: 'Dein Tagebuch liegt in einer verschlüsselten Datenbank auf diesem Handy und funktioniert deshalb auch ohne Verbindung. In Backups von iCloud und Google landet es nicht.',
      },
      {
        title: 'Auf unserem Server in Deutschland',
        text: 'Deine Einträge werden mit deinem Konto synchronisiert, verschlüsselt übertragen und verschlüsselt gespeichert. Die Schlüssel hat der Server, es ist also keine Ende-zu-Ende-Verschlüsselung. Dafür kostet dich ein vergessenes Passwort nicht dein Tagebuch.',
      },
      {
        title: 'Fotos: Du entscheidest',
        text: 'Ein Foto, das nur auf dem Gerät bleibt, wird nie hochgeladen und geht mit dem Gerät verloren. Ein Cloud-Foto liegt verschlüsselt auf dem Server. Standort- und Kameradaten werden aus jedem Foto entfernt.',
      },
      {
        title: 'In einer Gruppe',
        text: 'Die Mitglieder sehen deinen Anzeigenamen und deine Beiträge. Schaltest du das Teilen ein, sehen sie auch Etappen in Prozent. Dein Gewicht, deine Einträge und deine Fotos sehen sie nie.',
      },
      {
        title: 'Sonst nirgends',
        text: 'Es gibt keine Werbung, kein Tracking und keinen Verkauf von Daten. In den Einstellungen kannst du alles exportieren oder dein Konto mit allen Daten löschen.',
      },
    ],
  },
  privacy: {
    title: 'Datenschutz\u00ADerklärung',
    shortTitle: 'Datenschutz',
    sections: [
      { title: 'Verantwortlich', text: '{{name}}\n{{address}}\n{{email}}' },
      {
        title: 'Dein Konto',
        text: 'Wir speichern deine E-Mail-Adresse, einen Hash deines Passworts oder den öffentlichen Teil deiner Passkeys, deine Sprache sowie Modell und letzte Aktivität jedes angemeldeten Handys. Per E-Mail schicken wir dir nur Codes und Sicherheitshinweise. Rechtsgrundlage ist unser Vertrag mit dir (Art. 6 Abs. 1 lit. b DSGVO); ohne diese Daten können wir kein Konto anbieten.',
      },
      {
        title: 'Dein Tagebuch',
        text: 'Profil, Gewicht, Medikamente, Injektionen, Check-ins, Fragen, Termine und Cloud-Fotos sind Gesundheitsdaten. Wir speichern sie nur, um sie zu sichern und zwischen deinen Handys zu synchronisieren, und nur mit deiner ausdrücklichen Einwilligung (Art. 9 Abs. 2 lit. a DSGVO), deren Fassung und Zeitpunkt wir festhalten. Fotos, die nur auf dem Gerät bleiben, erreichen uns nie. Erinnerungen plant dein Handy selbst.',
      },
      {
        title: 'Gruppen',
        text: 'Trittst du einer Gruppe bei, sehen die Mitglieder deinen Anzeigenamen, deine Beiträge und, wenn du es einschaltest, deine Gewichts\u00ADveränderung in Prozent. Meldet ein Mitglied einen Beitrag, erhalten wir seinen Text per E-Mail und behalten ihn, bis wir ihn geprüft haben. Wir speichern auch, wen du blockierst. Verlässt du die Gruppe, werden deine Beiträge gelöscht. Rechtsgrundlage ist die Einwilligung, die du mit Beitritt, Beitrag und dem Einschalten des Teilens gibst (Art. 9 Abs. 2 lit. a DSGVO).',
      },
      {
        title: 'Technische Daten',
        text: 'Um Missbrauch zu begrenzen, speichern wir bei Registrierung, Anmeldung, Gruppenbeitritt und Änderung deiner Zugangsdaten kurzzeitig einen Hash deiner IP-Adresse. Die Protokolle des Servers enthalten Kennungen, aber nie Tagebuchinhalte oder E-Mail-Adressen. Rechtsgrundlage ist unser berechtigtes Interesse an einem sicheren Betrieb (Art. 6 Abs. 1 lit. f DSGVO).',
      },
      {
        title: 'Speicherort und Empfänger',
        text: 'Deine Daten liegen auf Servern in Deutschland und werden verschlüsselt übertragen und gespeichert. Die Schlüssel hat der Server, technisch könnten wir die Daten also lesen. Unsere Hosting- und E-Mail-Anbieter verarbeiten Daten in unserem Auftrag. Wir verkaufen keine Daten, zeigen keine Werbung, nutzen keine Analysedienste und treffen keine automatisierten Entscheidungen über dich. Wer deine exportierten Dateien bekommt, entscheidest du.',
      },
      {
        title: 'Speicherdauer',
        text: 'Wir speichern deine Daten, bis du sie löschst. Von einem gelöschten Eintrag bleiben nur Kennung, Art und Löschzeitpunkt, damit deine anderen Handys nachziehen können. Löschst du dein Konto, verschwinden alle deine Daten aus dem laufenden System; Sicherungskopien werden nach 30 Tagen gelöscht. Kopien auf deinen anderen Handys bleiben, bis du sie dort entfernst.',
      },
      {
        title: 'Deine Rechte',
        text: 'Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Daten\u00ADübertragbarkeit und Widerspruch (Art. 15 bis 21 DSGVO). In den Einstellungen kannst du alle deine Daten exportieren. Deine Einwilligung kannst du jederzeit widerrufen, indem du dort dein Konto löschst; die Verarbeitung bis dahin bleibt rechtmäßig. Für alles andere schreib an {{email}}. Du kannst dich außerdem bei einer Datenschutz-Aufsichtsbehörde beschweren.',
      },
    ],
  },
  disclaimer: {
    title: 'Medizinischer Hinweis',
    shortTitle: 'Hinweis',
    sections: [
      {
        title: 'Kein Medizinprodukt',
        text: 'Etappe ist ein Tagebuch. Die App stellt keine Diagnosen, gibt keine medizinischen Ratschläge und ersetzt keine Ärztin und keinen Arzt.',
      },
      {
        title: 'Was die App zeigt',
        text: 'Diagramme, Zahlen und Berichte geben wieder, was du eingetragen hast, ohne es zu bewerten. Fälligkeiten ergeben sich aus dem Abstand, den du einstellst, und die vorgeschlagene Einstichstelle ist einfach die am längsten nicht verwendete. Ein Handy kann Erinnerungen verzögern oder auslassen, verlass dich also nicht allein darauf.',
      },
      {
        title: 'Fragen zu deiner Therapie',
        text: 'Sprich über Dosis, ausgelassene Injektionen und Beschwerden mit deiner Praxis oder Apotheke. Niemand überwacht deine Einträge. Ruf im Notfall die 112 an.',
      },
    ],
  },
  imprint: {
    title: 'Impressum',
    shortTitle: 'Impressum',
    sections: [
      { title: 'Anbieter (§ 5 DDG)', text: '{{name}}\n{{address}}' },
      { title: 'Kontakt', text: '{{email}}' },
    ],
  },
};
