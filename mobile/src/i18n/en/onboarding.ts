export const onboardingCatalog = {
  progress: 'Step {{step}} of {{stepCount}}',
  finish: 'Start my diary',
  leave: {
    title: 'Set up later?',
    message: 'Your account stays. You can sign in and continue at any time.',
    confirm: 'Sign out',
  },
  consent: {
    title: 'Before you start',
    message: 'Your diary holds health data, so we ask first.',
    disclaimer: 'I understand that Etappe gives no medical advice.',
    storage:
      'Your entries are stored on this phone and, encrypted, on our servers in Germany. The server holds the keys. You can withdraw your consent at any time by deleting your account.',
    consent: 'I am 18 or older and consent to the storage and processing of my health data for this diary.',
    privacyNotice: 'Read the privacy notice',
  },
  profile: { title: 'About you', message: 'You can change all of this later in Settings.' },
  medication: { title: 'Your medication', message: 'Enter what your doctor prescribed.' },
  reminder: {
    title: 'A gentle reminder',
    message: 'Your phone will ask you to allow notifications.',
  },
};
