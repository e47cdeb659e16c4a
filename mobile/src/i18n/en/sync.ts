export const syncCatalog = {
  title: 'Sync',
  syncNow: 'Sync now',
  showDetails: 'Show details',
  lastSync: 'Last sync',
  never: 'Not yet',
  waitingChanges: 'Unsent changes',
  waitingUploads: 'Photos to upload',
  footnote: 'Device-only photos are never synced.',
  conditions: {
    synced: { title: 'Synced', message: 'Your entries are on this phone and in your account.' },
    syncing: {
      title: 'Syncing …',
      message: 'Your changes are saved on this phone and on their way to your account.',
    },
    waiting: {
      title: 'Saved on this phone',
      message:
        'Not everything is in your account yet. If a photo could not be uploaded, you can retry under Photos.',
    },
    offline: {
      title: 'Saved on this phone',
      message: 'There is no connection to the server. Keep going: everything syncs as soon as it is back.',
    },
    serverError: {
      title: 'Saved on this phone',
      message: 'The server has a problem right now. Keep going: the app tries again by itself.',
    },
    rejected: {
      title: 'Not everything is synced',
      message: 'The server did not accept some changes. They are still on this phone.',
    },
    storageError: {
      title: 'Sync is paused',
      message: 'This phone could not store your synced entries. Please free up some storage.',
    },
    upgradeRequired: {
      title: 'Update needed',
      message: 'Update the app to sync again. Until then your entries are saved on this phone.',
    },
    accountDeleted: {
      title: 'Account deleted',
      message: 'This account has been deleted. The diary now exists only on this phone.',
    },
  },
  entities: {
    profile: 'Profile',
    medication: 'Medication',
    weight_entry: 'Weight',
    injection_log: 'Injection',
    check_in: 'Check-in',
    question: 'Question',
    appointment: 'Appointment',
    photo: 'Photo',
  },
  rejected: {
    title: 'Not accepted by the server',
    invalidField: 'A value is not allowed. Often it is the date, because the phone’s clock was wrong.',
    diaryFull: 'Your account has reached its limit of 250,000 entries. This entry stays on this phone only.',
    malformed: 'The server could not read this change. Save it again, or discard it.',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage:
      'It is removed from this phone. If your account has an earlier version of the entry, that one comes back.',
    discardPhotoMessage:
      'If your account has an earlier version, that one comes back. A photo that was never uploaded stays on this device.',
  },
  firstPull: {
    title: 'Loading your diary',
    message: 'This happens once. After that it also works without a connection.',
    progress: '{{receivedCount}} of {{totalCount}} entries',
    offline: 'No connection. Loading continues as soon as you are back online.',
    errorTitle: 'Your diary is not here yet',
  },
};
