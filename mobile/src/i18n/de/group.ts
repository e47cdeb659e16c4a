import type { Catalog } from '../en';

export const groupCatalog: Catalog['group'] = {
  intro: {
    title: 'Gemeinsam geht es leichter',
    message: 'Bis zu {{maxCount}} Menschen machen sich Mut. Privat und nur auf Einladung.',
    visibleTitle: 'Das sieht die Gruppe',
    visible: 'Deinen Namen, deine Nachrichten und, wenn du willst, Etappen in Prozent',
    privateTitle: 'Das sieht sie nie',
    private: 'Dein Gewicht, deine Injektionen, Check-ins, Fotos und Fragen',
  },
  departure: {
    removed:
      'Du wurdest aus deiner Gruppe entfernt, und deine Beiträge dort sind gelöscht. Dein Tagebuch bleibt, wie es ist.',
    dissolved:
      'Deine Gruppe wurde aufgelöst, und alle Beiträge sind gelöscht. Dein Tagebuch bleibt, wie es ist.',
    dismiss: 'Verstanden',
  },
  nameLabel: 'Name der Gruppe',
  rename: 'Gruppe umbenennen',
  displayNameNote: 'Die Gruppe sieht dich als „{{name}}“. Den Namen kannst du in den Einstellungen ändern.',
  privacyNote: 'Dein Tagebuch sieht hier niemand.',
  offlineHint: 'Die Gruppe braucht eine Verbindung. Dein Tagebuch funktioniert auch ohne.',
  create: {
    title: 'Gruppe gründen',
    submit: 'Gründen',
  },
  join: {
    title: 'Mit Code beitreten',
    submit: 'Beitreten',
    codeLabel: 'Einladungscode',
    codeHint: '8 Zeichen, von der Person, die die Gruppe gegründet hat',
  },
  rules: {
    title: 'Gruppenregeln',
    accept: 'Ich akzeptiere die Gruppenregeln',
    respect: {
      title: 'Bleib freundlich',
      text: 'Beleidigungen, Belästigung und Werbung werden nicht geduldet.',
    },
    privacy: {
      title: 'Behalte es für dich',
      text: 'Was andere teilen, bleibt in der Gruppe.',
    },
    advice: {
      title: 'Kein medizinischer Rat',
      text: 'Fragen zu Dosis und Medikamenten gehören in die Praxis.',
    },
  },
  details: {
    open: 'Details zur Gruppe',
  },
  members: {
    title: 'Mitglieder: {{memberCount}} von {{maxCount}}',
    count: '{{memberCount}} von {{maxCount}}',
    you: 'Du',
    owner: 'Leitet die Gruppe',
    blocked: 'Blockiert',
    unnamed: 'Neues Mitglied',
  },
  invite: {
    open: 'Einladen',
    title: 'Jemanden einladen',
    hint: 'Wer diesen Code hat, kann beitreten und alle Beiträge lesen. Gib ihn nur Menschen, denen du vertraust.',
    full: 'Deine Gruppe ist voll. Erst wenn jemand geht, wird wieder ein Platz frei.',
    share: 'Code teilen',
    shareFailed: 'Der Code ließ sich nicht teilen. Bitte versuch es noch einmal.',
    message:
      'Komm in meine Gruppe in der App Etappe: Tippe auf „Gruppe“, dann auf „Mit Code beitreten“. Dein Code: {{code}}',
    regenerate: {
      label: 'Neuen Code erzeugen',
      title: 'Code ersetzen?',
      message: 'Der bisherige Code gilt dann nicht mehr. Wer schon dabei ist, bleibt in der Gruppe.',
      confirm: 'Ersetzen',
    },
  },
  feed: {
    noMembers: {
      title: 'Deine Gruppe ist bereit',
      message: 'Lade die Menschen ein, die du gern dabeihättest.',
    },
    noPosts: {
      title: 'Noch keine Beiträge',
      message: 'Mach den Anfang und sag Hallo.',
    },
    postHint: 'Öffnet die Optionen für diesen Beitrag',
    ownPost: 'Dein Beitrag',
    postBy: 'Beitrag von {{name}}',
  },
  composer: {
    label: 'Nachricht schreiben',
    send: 'Senden',
    sending: 'Wird gesendet',
    failed: 'Nicht gesendet. {{reason}}',
    milestone: 'Etappe teilen',
  },
  milestone: {
    caption: '{{name}} hat eine Etappe erreicht',
    ownCaption: 'Du hast eine Etappe erreicht',
    title: '{{percent}} mit der Gruppe teilen?',
    message: 'Die Gruppe sieht nur diese Veränderung seit deinem Start, nie dein Gewicht.',
    confirm: 'Teilen',
    offer: {
      title: '{{percent}} seit deinem Start',
      message: 'Das siehst nur du. Möchtest du es mit der Gruppe teilen?',
      accept: 'Ja, teilen',
      dismiss: 'Jetzt nicht',
    },
  },
  sharing: {
    section: 'Etappen',
    label: 'Gewichts\u00ADänderung in Prozent teilen',
    hint: 'Geteilt wird erst, wenn du es bestätigst. Dein Gewicht bleibt privat.',
    noGroup: 'Verfügbar, sobald du in einer Gruppe bist',
    stop: {
      title: 'Nicht mehr teilen?',
      message: 'Deine bisher geteilten Etappen werden aus der Gruppe gelöscht.',
      confirm: 'Nicht mehr teilen',
    },
  },
  actions: {
    deletePost: {
      label: 'Beitrag löschen',
      title: 'Diesen Beitrag löschen?',
      message: 'Er wird für alle in der Gruppe gelöscht.',
      confirm: 'Löschen',
      done: 'Beitrag gelöscht',
    },
    reportPost: {
      label: 'Beitrag melden',
      title: 'Diesen Beitrag melden?',
      message:
        'Er geht zur Prüfung per E-Mail an den Betreiber von Etappe. In der Gruppe erfährt das niemand.',
      confirm: 'Melden',
      done: 'Danke. Der Beitrag wurde gemeldet.',
    },
    block: {
      label: '{{name}} blockieren',
      title: '{{name}} blockieren?',
      message:
        'Du siehst die Beiträge dieser Person nicht mehr. Sie erfährt nichts davon und sieht deine weiterhin. In der Mitgliederliste kannst du das zurücknehmen.',
      confirm: 'Blockieren',
      done: '{{name}} ist blockiert',
    },
    unblock: {
      label: '{{name}} nicht mehr blockieren',
      title: 'Blockierung von {{name}} aufheben?',
      message: 'Du siehst wieder alle Beiträge dieser Person, auch frühere.',
      confirm: 'Aufheben',
      done: '{{name}} ist nicht mehr blockiert',
    },
    remove: {
      label: 'Mitglied entfernen',
      title: '{{name}} entfernen?',
      message:
        'Die Beiträge dieser Person werden gelöscht, und die Gruppe bekommt einen neuen Einladungscode.',
      confirm: 'Entfernen',
      done: '{{name}} wurde entfernt',
    },
    leave: {
      label: 'Gruppe verlassen',
      title: 'Diese Gruppe verlassen?',
      message: 'Deine Beiträge werden gelöscht. Um zurückzukommen, brauchst du einen Einladungscode.',
      confirm: 'Verlassen',
      done: 'Du hast die Gruppe verlassen',
    },
    dissolve: {
      label: 'Gruppe auflösen',
      title: 'Diese Gruppe auflösen?',
      message:
        'Die Gruppe und alle Beiträge werden für alle gelöscht. Das lässt sich nicht rückgängig machen.',
      confirm: 'Auflösen',
      done: 'Die Gruppe ist aufgelöst',
    },
  },
  errors: {
    offline: 'Offline – Gruppe nicht verfügbar',
    group_full: 'Die Gruppe ist voll',
    invalid_invite_code: 'Zu diesem Code gibt es keine Gruppe. Prüfe ihn oder frag nach dem aktuellen.',
    already_in_group: 'Du bist schon in einer Gruppe.',
    not_in_group: 'Du bist nicht mehr in dieser Gruppe.',
    not_found: 'Dieser Beitrag oder dieses Mitglied ist nicht mehr in der Gruppe.',
    sharing_disabled: 'Schalte das Teilen zuerst in den Details zur Gruppe ein.',
  },
};
