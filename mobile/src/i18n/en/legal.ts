export const legalCatalog = {
  settingsTitle: 'Privacy and legal',
  data: {
    title: 'Where your data is',
    shortTitle: 'Your data',
    sections: [
      {
        title: 'On your phone',
        text: 'Your diary is in an encrypted database on this phone, so it works without a connection. It is left out of iCloud and Google backups.',
      },
      {
        title: 'On our server in Germany',
        text: 'Your entries are synced to your account, encrypted on the way and in storage. The server holds the keys, so this is not end-to-end encryption. That is also why a forgotten password does not cost you your diary.',
      },
      {
        title: 'Photos: you decide',
        text: 'A device-only photo is never uploaded and is lost with the device. A cloud photo is stored encrypted on the server. Location and camera data are removed from every photo.',
      },
      {
        title: 'In a group',
        text: 'Members see your display name and your posts. If you turn sharing on, they also see milestones in percent. They never see your weights, entries or photos.',
      },
      {
        title: 'Nowhere else',
        text: 'There is no advertising, no analytics and no sale of data. You can export everything, or delete your account with all its data, in Settings.',
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    shortTitle: 'Privacy',
    sections: [
      { title: 'Who is responsible', text: '{{name}}\n{{address}}\n{{email}}' },
      {
        title: 'Your account',
        text: 'We store your e-mail address, a hash of your password or the public part of your passkeys, your language, and the model and last activity of each signed-in phone. We e-mail you codes and security notices only. The legal basis is our contract with you (Art. 6(1)(b) GDPR); without this data we cannot provide an account.',
      },
      {
        title: 'Your diary',
        text: 'Your profile, weights, medications, injections, check-ins, questions, appointments and cloud photos are health data. We store them only to back them up and sync them between your phones, and only with your explicit consent (Art. 9(2)(a) GDPR), whose version and time we record. Device-only photos never reach us. Reminders are scheduled on your phone.',
      },
      {
        title: 'Groups',
        text: 'If you join a group, its members see your display name, your posts and, if you turn it on, your weight change in percent. If a member reports a post, we receive its text by e-mail and keep it until we have reviewed it. We also store whom you block. Your posts are deleted when you leave. The legal basis is the consent that you give by joining, posting and turning sharing on (Art. 9(2)(a) GDPR).',
      },
      {
        title: 'Technical data',
        text: 'To limit abuse, we keep a keyed hash of your IP address for a short time when you sign up, sign in, change a credential or join a group. The server’s logs hold IDs, never diary content or e-mail addresses. The legal basis is our legitimate interest in a secure service (Art. 6(1)(f) GDPR).',
      },
      {
        title: 'Where it is, and who receives it',
        text: 'Your data is held on servers in Germany, encrypted in transit and at rest. The server holds the keys, so we could technically read it. Our hosting and e-mail providers process data on our behalf. We do not sell data, show advertising, use analytics services or make automated decisions about you. You decide who receives the files that you export.',
      },
      {
        title: 'How long we keep it',
        text: 'We keep your data until you delete it. Of a deleted entry, only its ID, its kind and the time of deletion remain, so that your other phones can follow. Deleting your account removes all of your data from the live system; backups are deleted after 30 days. Copies on your other phones remain until you remove them there.',
      },
      {
        title: 'Your rights',
        text: 'You have the right of access, rectification, erasure, restriction, data portability and objection (Art. 15 to 21 GDPR). In Settings you can export all your data. You can withdraw your consent at any time by deleting your account there; processing before that remains lawful. For anything else, write to {{email}}. You can also complain to a data protection supervisory authority.',
      },
    ],
  },
  disclaimer: {
    title: 'Medical disclaimer',
    shortTitle: 'Disclaimer',
    sections: [
      {
        title: 'Not a medical device',
        text: 'Etappe is a diary. It makes no diagnoses, gives no medical advice and does not replace a doctor.',
      },
      {
        title: 'What the app shows',
        text: 'Charts, counts and reports display what you entered, without rating it. Due dates come from the interval that you set, and the suggested injection site is simply the one used least recently. A phone can delay or drop a reminder, so do not rely on it alone.',
      },
      {
        title: 'Questions about your therapy',
        text: 'Talk to your practice or pharmacy about doses, missed injections and symptoms. Nobody monitors your entries. In an emergency, call 112.',
      },
    ],
  },
  imprint: {
    title: 'Legal notice (Impressum)',
    shortTitle: 'Impressum',
    sections: [
      { title: 'Provider (§ 5 DDG)', text: '{{name}}\n{{address}}' },
      { title: 'Contact', text: '{{email}}' },
    ],
  },
};
