export const importCatalog = {
  title: 'Import data',
  introduction: {
    title: 'Bring your history',
    message: 'Already months in? There is no need to type it all again.',
  },
  privacy: 'The file is read on this phone. You see a preview before anything is saved.',
  csv: {
    title: 'Import a CSV file',
    subtitle: 'Weights and injections from a spreadsheet, a scale or an app such as Shotsy',
  },
  reading: { title: 'Reading your file', message: 'Nothing is saved yet.' },
  readFailed: 'The file could not be opened. Save it on this phone and try again.',
  fileError: 'This file cannot be used',
  chooseAnother: 'Choose another file',
  csvErrors: {
    fileTooLarge: 'The file is larger than 10 MB. Split it into smaller files.',
    notUtf8:
      'The file is not UTF-8 text. Open it in your spreadsheet app and save it as “CSV UTF-8”. Unpack a ZIP file first.',
    emptyFile: 'The file is empty. Export it again.',
    tooManyRows: 'The file has more than 50,000 rows. Split it into smaller files.',
    noDateColumn:
      'The file has no date column. Put a header row above the values and name that column “Date”.',
    noValueColumn: 'The file has no weight or medication column. Name that column “Weight” or “Medication”.',
    duplicateColumn: 'The file has the column “{{columnName}}” twice. Remove or rename one of them.',
    severalPeople:
      'The column “{{columnName}}” has several names. Remove the rows of other people, or that column if all rows are yours.',
    malformedQuotes:
      'Line {{lineNumber}} has a quotation mark out of place. Correct it and save the file again.',
  },
  questions: {
    unitTitle: 'Which unit are the weights in?',
    unitMessage: 'The file does not say.',
    units: { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' },
    dateTitle: 'Which day is {{text}}?',
    dateMessage:
      'The file does not say whether the day or the month comes first. Your answer applies to all its dates.',
    medicationTitle: 'Which medication are the doses for?',
    medicationMessage: 'The file names none. If you choose one, every line with a dose becomes an injection.',
    noMedication: 'Leave out',
  },
  preview: {
    weights: 'Weights',
    injections: 'Injections',
    duplicates: 'Duplicates',
    newMedications: 'New medications',
    isCurrent: 'I currently use {{name}}',
    currentHint: 'Gets due dates and reminders',
    archivedHint: 'Otherwise it is archived, without reminders',
    ignoredColumns: 'Columns that are not imported',
    skippedLines_one: '{{count}} line with a skipped entry',
    skippedLines_other: '{{count}} lines with a skipped entry',
    skippedLine: 'Line {{lineNumber}}: {{reason}}',
    skippedHint: 'You can correct the file and import it again. Nothing is added twice.',
    confirm_one: 'Import {{count}} entry',
    confirm_other: 'Import {{count}} entries',
    nothingNew: 'This file has nothing to add to your diary.',
    importing: 'Importing',
    failed: 'Nothing was imported. Check that your phone has free storage and try again.',
  },
  skipReasons: {
    extraCells: 'More values than columns',
    invalidDate: 'Date not readable',
    invalidTime: 'Time not readable',
    dateOutOfRange: 'In the future or before 2000',
    invalidWeight: 'Weight not readable',
    weightOutOfRange: 'Weight outside 20 to 400 kg',
    missingMedication: 'No medication named',
    unclearTakenStatus: 'Unclear whether it was injected',
    textTooLong: 'Note, name or dose too long',
    otherTable: 'Another table starts here and is not read',
  },
  result: {
    title_one: '{{count}} entry imported',
    title_other: '{{count}} entries imported',
    message: 'Your history is now in your diary.',
    undo: 'Undo import',
    undone: 'Import undone',
  },
  restore: {
    title: 'Restore an export',
    subtitle: 'An Etappe ZIP file with your diary and photos. Pick all its parts at once.',
    exportDate: 'Export from {{date}}',
    entities: {
      weight_entry: 'Weights',
      injection_log: 'Injections',
      check_in: 'Check-ins',
      question: 'Questions',
      appointment: 'Appointments',
      photo: 'Photos',
    },
    mergeHint:
      'The export is merged into your diary. Entries that you changed or deleted since then stay that way. Device-only photos stay on this phone.',
    missingParts_one:
      'Part {{partNumbers}} of {{partCount}} is missing. You can restore the rest now and that part later.',
    missingParts_other:
      'Parts {{partNumbers}} of {{partCount}} are missing. You can restore the rest now and those parts later.',
    omittedPhotos_one: '{{count}} photo was not available when this export was made.',
    omittedPhotos_other: '{{count}} photos were not available when this export was made.',
    confirm: 'Restore',
    restoring: 'Restoring',
    failed:
      'The restore did not finish. Check that your phone has free storage and try again. Nothing is added twice.',
    resultTitle: 'Your export is restored',
    resultMessage: 'Entries added or updated: {{recordCount}}\nPhotos: {{photoCount}}',
    nothingNew: 'Your diary already had all of it, or something newer.',
  },
  restoreErrors: {
    notAnExport: '“{{fileName}}” is not a complete Etappe export. Choose the ZIP file that Etappe created.',
    newerFormat: '“{{fileName}}” comes from a newer version of Etappe. Update the app first.',
    mixedExports: '“{{fileName}}” belongs to a different export. Restore one export at a time.',
    tooLarge:
      '“{{fileName}}” is larger than any file that Etappe creates. Choose the original parts of the export.',
    damagedFile: '“{{fileName}}” is damaged. Copy it to this phone again, or create a new export.',
    damagedEntry:
      'In “{{fileName}}”, {{path}} is missing or damaged. Use the original file, or create a new export.',
    invalidRow:
      'In “{{fileName}}”, entry {{rowNumber}} of {{path}} is invalid. Use the original file, or create a new export.',
  },
};
