import type { Catalog } from '../en';

export const homeCatalog: Catalog['home'] = {
  greeting: 'Hallo, {{name}}',
  settings: 'Einstellungen',
  weight: { caption: 'Gewicht · {{when}}', emptyHint: 'Tippe, um dein erstes Gewicht einzutragen' },
  checkIn: {
    question: 'Wie geht es dir heute?',
    missing: 'Noch kein Check-in',
    done: 'Dein Check-in von heute',
  },
};
