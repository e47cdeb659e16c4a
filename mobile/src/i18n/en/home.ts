export const homeCatalog = {
  greeting: 'Hello, {{name}}',
  settings: 'Settings',
  weight: { caption: 'Weight · {{when}}', emptyHint: 'Tap to log your first weight' },
  checkIn: { question: 'How are you today?', missing: 'No check-in yet', done: 'Checked in today' },
};
