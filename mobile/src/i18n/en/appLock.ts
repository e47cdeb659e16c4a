export const appLockCatalog = {
  title: 'App lock',
  hint: 'Face, fingerprint or device code',
  confirmPrompt: 'Confirm that it is you',
  unlockPrompt: 'Unlock Etappe',
  notEnrolled: 'First set up a screen lock in your phone’s settings.',
  offer: {
    title: 'Lock your diary?',
    message: 'Etappe can ask for your face, fingerprint or device code before it opens.',
    accept: 'Turn on app lock',
    decline: 'No thanks',
  },
  locked: {
    title: 'Etappe is locked',
    message: 'Unlock it with your face, fingerprint or device code.',
    unlock: 'Unlock',
  },
};
