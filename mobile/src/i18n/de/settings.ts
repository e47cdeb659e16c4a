import type { Catalog } from '../en';

export const settingsCatalog: Catalog['settings'] = {
  title: 'Einstellungen',
  profile: {
    title: 'Profil',
    name: 'Dein Name',
    nameHint: 'So erscheinst du im Bericht und in einer Gruppe.',
    summary: 'Name, Einheit und Startgewicht',
    saved: 'Profil gespeichert',
  },
  display: 'Anzeige',
  language: 'Sprache',
  languages: { system: 'Automatisch', de: 'Deutsch', en: 'English' },
  appearance: 'Erscheinungsbild',
  appearances: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  data: {
    title: 'Deine Daten',
    export: 'Alle Daten exportieren',
    exportHint: 'Eine ZIP-Datei mit allen Einträgen und Fotos',
    import: 'Importieren oder wiederherstellen',
    importHint: 'Aus einer Tabelle, einer anderen App oder einem Export',
  },
  version: 'Etappe {{version}}',
};
