export const exportCatalog = {
  title: 'Export all data',
  subtitle: 'Your whole diary and photos as a ZIP file',
  introduction: { title: 'Your data belongs to you', message: 'Keep a copy, or take it to a new phone.' },
  contents: {
    diary: { title: 'Every entry', subtitle: 'As JSON files that Etappe can restore' },
    tables: { title: 'Tables', subtitle: 'Weights, injections and check-ins as CSV' },
    photos: { title: 'Every photo', subtitle: 'Device-only photos too' },
    account: { title: 'Your account', subtitle: 'Consent and group too, when you are online' },
  },
  notEncrypted: 'The file is not encrypted. Keep it where only you have access.',
  create: 'Create export',
  creating: 'Creating your export',
  failed: 'The export could not be created. Check that your phone has free storage and try again.',
  ready: {
    title: 'Your export is ready',
    message_one: 'Save it outside Etappe. The app deletes its copy at the next start.',
    message_other:
      'It has {{count}} parts. Save each of them outside Etappe. The app deletes its copy at the next start.',
  },
  savePart_one: 'Save export',
  savePart_other: 'Save part {{partNumber}} of {{count}}',
  share: 'Share or save {{fileName}}',
  shareFailed: 'The file could not be shared. Please try again.',
  omissions: {
    account:
      'Your account details, consent and group are not included, because the server did not provide them. Export again when you are online.',
    photos_one: '{{count}} photo is not included: it is not on this phone and could not be downloaded.',
    photos_other:
      '{{count}} photos are not included: they are not on this phone and could not be downloaded.',
  },
  fileName: 'Etappe-export-{{date}}.zip',
  partFileName: 'Etappe-export-{{date}}-part-{{partNumber}}-of-{{partCount}}.zip',
  csvFileNames: { weights: 'weights.csv', injections: 'injections.csv', checkIns: 'check-ins.csv' },
  readme: `Your Etappe diary

csv/en        Weights, injections and check-ins for an English spreadsheet
csv/de        The same tables for a German spreadsheet
photos        Your photos
data          Every entry as JSON
account.json  Your account, consent and group

To restore the diary, open Settings in Etappe, choose the import and pick this ZIP file.
If the export has several parts, pick all of them.`,
};
