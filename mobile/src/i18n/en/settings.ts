export const settingsCatalog = {
  title: 'Settings',
  profile: {
    title: 'Profile',
    name: 'Your name',
    nameHint: 'Shown in your report and, if you join one, in your group.',
    summary: 'Name, unit and start weight',
    saved: 'Profile saved',
  },
  display: 'Display',
  language: 'Language',
  languages: { system: 'Automatic', de: 'Deutsch', en: 'English' },
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  data: {
    title: 'Your data',
    export: 'Export all data',
    exportHint: 'A ZIP file with every entry and photo',
    import: 'Import or restore',
    importHint: 'From a spreadsheet, another app or an export',
  },
  version: 'Etappe {{version}}',
};
