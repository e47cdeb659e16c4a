import type { Catalog } from '../en';

export const syncCatalog: Catalog['sync'] = {
  title: 'Synchroni\u00ADsierung',
  syncNow: 'Jetzt synchronisieren',
  showDetails: 'Details ansehen',
  lastSync: 'Zuletzt',
  never: 'Noch nie',
  waitingChanges: 'Ungesendete Änderungen',
  waitingUploads: 'Fotos zum Hochladen',
  footnote: 'Fotos, die nur auf dem Gerät bleiben, werden nie synchronisiert.',
  conditions: {
    synced: { title: 'Synchronisiert', message: 'Deine Einträge sind auf diesem Handy und in deinem Konto.' },
    syncing: {
      title: 'Wird synchronisiert …',
      message: 'Deine Änderungen sind auf diesem Handy gespeichert und auf dem Weg in dein Konto.',
    },
    waiting: {
      title: 'Auf diesem Handy gespeichert',
      message:
        'Noch ist nicht alles in deinem Konto. Ließ sich ein Foto nicht hochladen, kannst du es unter „Fotos“ erneut versuchen.',
    },
    offline: {
      title: 'Auf diesem Handy gespeichert',
      message:
        'Gerade gibt es keine Verbindung zum Server. Trag ruhig weiter ein: Sobald sie zurück ist, wird alles synchronisiert.',
    },
    serverError: {
      title: 'Auf diesem Handy gespeichert',
      message:
        'Der Server hat gerade ein Problem. Trag ruhig weiter ein: Die App versucht es von selbst wieder.',
    },
    rejected: {
      title: 'Nicht alles synchronisiert',
      message: 'Der Server hat nicht alle Änderungen angenommen. Sie sind noch auf diesem Handy.',
    },
    storageError: {
      title: 'Synchroni\u00ADsierung pausiert',
      message:
        'Dieses Handy konnte deine synchronisierten Einträge nicht speichern. Bitte gib Speicherplatz frei.',
    },
    upgradeRequired: {
      title: 'Update nötig',
      message:
        'Aktualisiere die App, um wieder zu synchronisieren. Bis dahin werden deine Einträge auf diesem Handy gespeichert.',
    },
    accountDeleted: {
      title: 'Konto gelöscht',
      message: 'Dieses Konto wurde gelöscht. Das Tagebuch gibt es jetzt nur noch auf diesem Handy.',
    },
  },
  entities: {
    profile: 'Profil',
    medication: 'Medikament',
    weight_entry: 'Gewicht',
    injection_log: 'Injektion',
    check_in: 'Check-in',
    question: 'Frage',
    appointment: 'Termin',
    photo: 'Foto',
  },
  rejected: {
    title: 'Vom Server nicht angenommen',
    invalidField: 'Ein Wert ist nicht zulässig. Oft liegt es am Datum, weil die Uhr des Handys falsch ging.',
    diaryFull:
      'Dein Konto hat die Grenze von 250.000 Einträgen erreicht. Dieser Eintrag bleibt nur auf diesem Handy.',
    malformed: 'Der Server konnte diese Änderung nicht lesen. Speichere sie noch einmal oder verwirf sie.',
    discard: 'Verwerfen',
    discardTitle: 'Änderung verwerfen?',
    discardMessage:
      'Sie wird von diesem Handy entfernt. Gibt es in deinem Konto eine frühere Fassung des Eintrags, kommt sie zurück.',
    discardPhotoMessage:
      'Gibt es in deinem Konto eine frühere Fassung, kommt sie zurück. Ein nie hochgeladenes Foto bleibt auf diesem Gerät.',
  },
  firstPull: {
    title: 'Dein Tagebuch wird geladen',
    message: 'Das ist nur einmal nötig. Danach geht alles auch ohne Verbindung.',
    progress: '{{receivedCount}} von {{totalCount}} Einträgen',
    offline: 'Keine Verbindung. Sobald du wieder online bist, geht es von selbst weiter.',
    errorTitle: 'Dein Tagebuch ist noch nicht da',
  },
};
