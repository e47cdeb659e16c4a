import type { Catalog } from '../en';

export const remindersCatalog: Catalog['reminders'] = {
  title: 'Erinnerungen',
  notifications: {
    reminder: { title: 'Etappe', body: 'Für heute hast du dir etwas vorgenommen.' },
    followUp: { title: 'Etappe', body: 'Möchtest du den Eintrag von gestern nachtragen?' },
  },
  enabled: 'Erinnere mich',
  enabledHint: 'Am Tag der Injektion und noch einmal am Morgen danach',
  time: 'Uhrzeit der Erinnerung',
  preview: 'So sieht sie aus',
  discretionNote: 'Eine Erinnerung nennt nie dein Medikament oder deine Therapie.',
  next: 'Nächste Erinnerung: {{date}}, {{time}}',
  noneScheduled: 'Die nächste Erinnerung wird geplant, sobald du eine Injektion einträgst.',
  permissionMissing: 'Mitteilungen sind für Etappe ausgeschaltet. So können wir dich nicht erinnern.',
  allow: 'Mitteilungen erlauben',
  schedulingFailed:
    'Deine Erinnerungen ließen sich nicht planen. Etappe versucht es beim nächsten Öffnen wieder.',
};
