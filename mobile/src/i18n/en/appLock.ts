export const appLockCatalog = {
  title: 'App lock',
  hint: 'Face, fingerprint or passcode',
  confirmPrompt: 'Confirm it’s you',
  unlockPrompt: 'Unlock Etappe',
  notEnrolled: 'First set up a screen lock in your phone’s settings.',
  offer: {
    title: 'Lock your diary?',
    message: 'Etappe can ask for your face, fingerprint or passcode before it opens.',
    accept: 'Turn on app lock',
    decline: 'No thanks',
  },
  locked: {
    title: 'Etappe is locked',
    message: 'Unlock it with your face, fingerprint or passcode.',
    unlock: 'Unlock',
  },
};
