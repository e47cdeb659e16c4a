export const remindersCatalog = {
  title: 'Reminders',
  notifications: {
    reminder: { title: 'Etappe', body: 'You have something planned for today.' },
    followUp: { title: 'Etappe', body: 'Would you like to add yesterday’s entry?' },
  },
  enabled: 'Remind me',
  enabledHint: 'On the injection day, and once more the next morning',
  time: 'Reminder time',
  preview: 'What it looks like',
  discretionNote: 'A reminder never names your medication or your therapy.',
  next: 'Next reminder: {{date}}, {{time}}',
  noneScheduled: 'The next reminder is planned as soon as you log an injection.',
  permissionMissing: 'Notifications are off for Etappe, so it cannot remind you.',
  allow: 'Allow notifications',
  schedulingFailed: 'Your reminders could not be scheduled. Etappe tries again the next time you open it.',
};
