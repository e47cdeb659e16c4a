import type { Catalog } from '../en';

export const weightCatalog: Catalog['weight'] = {
  weight: 'Gewicht',
  newTitle: 'Gewicht eintragen',
  editTitle: 'Gewicht bearbeiten',
  saved: 'Gewicht gespeichert',
  startWeight: 'Startgewicht in {{unit}} (optional)',
  startWeightHint: 'Ohne Angabe rechnet Etappe ab deinem ersten Eintrag.',
  unit: 'Gewichtseinheit',
  units: { kg: 'Kilogramm (kg)', lb: 'Pfund (lb)' },
  ruler: 'Gewichtsskala',
  rulerHint: 'Ziehen oder Zahl antippen',
  changeSince: '{{change}} seit {{date}}',
  changeSinceLastEntry: '{{change}} seit dem letzten Eintrag',
  since: 'seit {{date}}',
  sinceStart: 'seit Beginn',
  empty: {
    message: 'Trag dein Gewicht ein, wann immer es dir passt. Hier entsteht dann dein Verlauf.',
    action: 'Erstes Gewicht eintragen',
    import: 'Aus Datei importieren',
  },
  typingCheck: {
    title: 'Stimmen {{weight}}?',
    message: 'Dein Eintrag davor war {{previousWeight}}. Wir fragen nur, falls du dich vertippt hast.',
    confirm: 'Ja, speichern',
    cancel: 'Korrigieren',
  },
  deleteTitle: 'Dieses Gewicht löschen?',
  chart: {
    period: 'Zeitraum',
    periods: { '4W': '4W', '3M': '3M', '6M': '6M', '1Y': '1J', all: 'Alle' },
    periodNames: {
      '4W': '4 Wochen',
      '3M': '3 Monate',
      '6M': '6 Monate',
      '1Y': '1 Jahr',
      all: 'Gesamter Zeitraum',
    },
    notEnoughData: 'Zu wenige Daten für ein Diagramm',
    notEnoughDataHint: 'Es erscheint ab zwei Einträgen in diesem Zeitraum.',
    summary:
      'Gewichtsdiagramm mit {{entryCount}} Einträgen, von {{firstWeight}} am {{firstDate}} bis {{lastWeight}} am {{lastDate}}',
    legend: 'Punkte: Einträge · Linie: gleitender Durchschnitt',
  },
};
