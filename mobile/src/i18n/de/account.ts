import type { Catalog } from '../en';

export const accountCatalog: Catalog['account'] = {
  settingsTitle: 'Konto',
  welcome: {
    tagline: 'Dein Therapietagebuch.\nSchritt für Schritt.',
    diary: { title: 'Alles an einem Ort', message: 'Gewicht, Injektionen, Befinden, Fotos' },
    report: { title: 'Bereit für den Termin', message: 'Dein Bericht und deine Fragen als PDF' },
    privacy: { title: 'Privat', message: 'Keine Werbung, kein Tracking' },
    reasons: {
      sessionExpired: 'Du wurdest abgemeldet. Melde dich wieder an, dein Tagebuch ist noch auf diesem Handy.',
      accountDeleted: 'Dein Konto wurde mit allen Daten gelöscht.',
      removalFailed:
        'Das Tagebuch ließ sich nicht ganz von diesem Gerät entfernen. Bitte versuch es noch einmal.',
    },
  },
  fields: {
    email: 'E-Mail-Adresse',
    password: 'Passwort',
    passkey: 'Passkey',
    newPassword: 'Neues Passwort',
    currentPassword: 'Aktuelles Passwort',
    passwordHint: 'Mindestens {{minLength}} Zeichen, gern mehrere Wörter.',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    method: 'Art der Anmeldung',
    withPassword: 'Mit Passwort',
    withPasskey: 'Mit Passkey',
  },
  signUp: {
    action: 'Konto erstellen',
    title: 'Erstelle dein Konto',
    message: 'So bleibt dein Tagebuch erhalten, wenn du dein Handy wechselst oder verlierst.',
    passkeyTitle: 'Ganz ohne Passwort',
    passkeyMessage:
      'Du meldest dich mit Gesicht, Fingerabdruck oder Gerätecode an. Zuerst bestätigen wir deine Adresse.',
  },
  signIn: {
    action: 'Anmelden',
    title: 'Willkommen zurück',
    message: 'Melde dich an, um dein Tagebuch zu öffnen.',
    forgotPassword: 'Passwort vergessen?',
    withPasskey: 'Passkey verwenden',
  },
  passwordReset: {
    title: 'Passwort zurücksetzen',
    message: 'Wähle ein neues Passwort. Du bestätigst es mit einem Code, den wir dir per E-Mail schicken.',
  },
  code: {
    send: 'Code senden',
    title: 'Schau in dein Postfach',
    message: 'Wir haben eine E-Mail an {{email}} geschickt. Gib den 6-stelligen Code daraus ein.',
    label: '6-stelliger Code',
    confirm: 'Bestätigen',
    resend: 'Neuen Code senden',
    resent: 'Eine neue E-Mail ist unterwegs',
    footnote:
      'Der Code gilt 10 Minuten. Nichts angekommen? Schau im Spam-Ordner nach. Enthält die E-Mail keinen Code, steht darin, wie es weitergeht.',
  },
  signOut: {
    action: 'Abmelden',
    actionWithRemoval: 'Abmelden und entfernen',
    title: 'Abmelden?',
    message:
      'Dein Tagebuch bleibt verschlüsselt auf diesem Handy und ist nach der nächsten Anmeldung wieder da. Bis dahin bekommst du keine Erinnerungen.',
    removeDiary: 'Tagebuch von diesem Gerät entfernen',
    removeDiaryHint: 'Zum Beispiel, bevor du das Handy weitergibst',
  },
  removal: {
    action: 'Von diesem Gerät entfernen',
    title: 'Tagebuch von diesem Gerät entfernen?',
    confirm: 'Entfernen',
    loss: 'Dabei geht verloren, was es nur hier gibt: {{losses}}.',
    noLoss: 'Alle Einträge und Fotos wurden mit deinem Konto synchronisiert.',
    unknownLoss:
      'Dieses Tagebuch lässt sich gerade nicht lesen. Ungesendete Änderungen und Fotos, die nur auf diesem Gerät sind, gehen verloren.',
    changeCount_one: '{{count}} ungesendete Änderung',
    changeCount_other: '{{count}} ungesendete Änderungen',
    devicePhotoCount_one: '{{count}} Foto nur auf diesem Gerät',
    devicePhotoCount_other: '{{count}} Fotos nur auf diesem Gerät',
    pendingUploadCount_one: '{{count}} noch nicht hochgeladenes Foto',
    pendingUploadCount_other: '{{count}} noch nicht hochgeladene Fotos',
  },
  localDiaries: {
    link: 'Tagebuch von diesem Gerät entfernen',
    title: 'Tagebücher auf dem Gerät',
    signInHint: 'Verschlüsselt. Melde dich an, um es zu öffnen.',
    footnote: 'Wenn du hier ein Tagebuch entfernst, bleibt das Konto dazu bestehen.',
    emptyTitle: 'Kein Tagebuch auf diesem Gerät',
    emptyMessage: 'Melde dich an, um dein Tagebuch aus deinem Konto zu laden.',
  },
  databaseError: {
    title: 'Dein Tagebuch ließ sich nicht öffnen',
    message: 'Es wurde nichts gelöscht. Prüfe den freien Speicher deines Handys und versuch es noch einmal.',
    retryFailed:
      'Es klappt noch immer nicht. Starte dein Handy neu und such nach einem Update, aber deinstalliere die App nicht. Wir helfen dir unter {{email}}.',
  },
  security: {
    title: 'Anmeldung und Sicherheit',
    offlineHint: 'Sobald du online bist, kannst du hier deine Zugangsdaten ändern.',
  },
  reauthentication: {
    title: 'Bestätige, dass du es bist',
    passkeyHint: 'Dein Handy fragt im nächsten Schritt nach deinem Passkey.',
    footnote: 'Danach werden deine anderen Handys abgemeldet, und wir benachrichtigen dich per E-Mail.',
  },
  changePassword: {
    title: 'Passwort ändern',
    firstTitle: 'Passwort festlegen',
    success: 'Passwort gespeichert',
  },
  changeEmail: {
    title: 'E-Mail-Adresse ändern',
    label: 'Neue E-Mail-Adresse',
    success: 'E-Mail-Adresse geändert',
  },
  passkeys: {
    title: 'Passkeys',
    createdAt: 'Hinzugefügt am {{date}}',
    add: 'Passkey hinzufügen',
    addHint: 'Anmelden mit Gesicht, Fingerabdruck oder Gerätecode',
    addSuccess: 'Passkey hinzugefügt',
    remove: 'Passkey entfernen',
    removeNamed: 'Passkey von {{deviceName}} entfernen',
    removeHint: 'Mit diesem Passkey kannst du dich dann nicht mehr anmelden.',
    removeSuccess: 'Passkey entfernt',
  },
  sessions: {
    title: 'Angemeldete Handys',
    current: 'Dieses Handy',
    lastActive: 'Zuletzt aktiv: {{day}}',
    signOutNamed: '{{deviceName}} abmelden',
    confirmTitle: '{{deviceName}} abmelden?',
    confirmMessage:
      'Das Handy synchronisiert ab sofort nicht mehr und schließt das Tagebuch, sobald es online ist.',
  },
  deletion: {
    title: 'Konto löschen',
    message:
      'Dein Konto, alle Einträge und alle Fotos werden auf dem Server und auf diesem Handy gelöscht. Eine Gruppe, die du leitest, wird aufgelöst. Das lässt sich nicht rückgängig machen.',
    exportFirst: 'Vorher Daten exportieren',
    exportHint: 'Alle Einträge und Fotos als ZIP-Datei',
    prompt: 'Gib zur Bestätigung {{word}} ein',
    confirm: 'Konto endgültig löschen',
    footnote:
      'Mit dem Löschen widerrufst du auch deine Einwilligung in die Verarbeitung deiner Gesundheitsdaten.',
    offline:
      'Keine Verbindung. Auf diesem Handy wurde nichts entfernt. Versuch es noch einmal, wenn du online bist.',
    unconfirmed:
      'Der Server hat das Löschen nicht bestätigt. Auf diesem Handy wurde nichts entfernt. Bitte versuch es noch einmal.',
  },
  deletedElsewhere: {
    title: 'Dieses Konto wurde gelöscht',
    message:
      'Dein Tagebuch liegt nicht mehr auf dem Server. Dieses Handy hat noch eine Kopie, die du vor dem Entfernen exportieren kannst.',
    loss: 'Alle Einträge und Fotos auf diesem Handy gehen verloren. Auf dem Server gibt es keine Kopie.',
  },
  rateLimited_one: 'Zu viele Versuche. Probier es in {{count}} Minute wieder.',
  rateLimited_other: 'Zu viele Versuche. Probier es in {{count}} Minuten wieder.',
  errors: {
    offline: 'Keine Verbindung',
    timeout: 'Der Server braucht zu lange. Bitte versuch es noch einmal.',
    invalid_response:
      'Keine Verbindung zu unserem Server. Hat dieses WLAN eine Anmeldeseite, öffne sie zuerst.',
    service_unavailable: 'Der Server hat gerade ein Problem. Bitte versuch es gleich noch einmal.',
    upgrade_required: 'Diese Version wird nicht mehr unterstützt. Bitte aktualisiere die App.',
    account_deleted: 'Dieses Konto wurde gelöscht.',
    invalid_credentials: 'Die E-Mail-Adresse oder das Passwort stimmt nicht.',
    invalid_email: 'An diese Adresse können wir keine E-Mail senden. Bitte prüfe sie.',
    invalid_code: 'Der Code stimmt nicht. Bitte schau in die neueste E-Mail.',
    code_expired: 'Dieser Code gilt nicht mehr. Bitte fordere einen neuen an.',
    invalid_passkey: 'Dieser Passkey gehört zu keinem Konto, oder die Anfrage ist abgelaufen.',
    reauthentication_failed: 'Dein aktuelles Passwort oder dein Passkey stimmt nicht.',
    last_credential:
      'Du kannst dich nur mit diesem Passkey anmelden. Leg ein Passwort oder einen weiteren Passkey an, bevor du ihn entfernst.',
    unknown: 'Das hat nicht geklappt. Bitte versuch es noch einmal.',
  },
  passkeyErrors: {
    noCredential: 'Auf diesem Handy gibt es keinen Passkey für Etappe.',
    alreadyRegistered: 'Dieses Handy hat schon einen Passkey für dein Konto.',
    failed:
      'Dein Handy konnte keinen Passkey verwenden. Prüfe, ob Bildschirmsperre und Passwortmanager eingerichtet sind.',
  },
};
