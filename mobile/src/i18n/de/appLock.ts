import type { Catalog } from '../en';

export const appLockCatalog: Catalog['appLock'] = {
  title: 'App-Sperre',
  hint: 'Gesicht, Fingerabdruck oder Gerätecode',
  confirmPrompt: 'Bestätige, dass du es bist',
  unlockPrompt: 'Etappe entsperren',
  notEnrolled: 'Richte zuerst in den Einstellungen deines Handys eine Bildschirmsperre ein.',
  offer: {
    title: 'Tagebuch sperren?',
    message: 'Etappe kann vor dem Öffnen nach Gesicht, Fingerabdruck oder Gerätecode fragen.',
    accept: 'Sperre einschalten',
    decline: 'Nein, danke',
  },
  locked: {
    title: 'Etappe ist gesperrt',
    message: 'Entsperre die App mit Gesicht, Fingerabdruck oder Gerätecode.',
    unlock: 'Entsperren',
  },
};
