import type { Catalog } from '../en';

export const photosCatalog: Catalog['photos'] = {
  newTitle: 'Foto hinzufügen',
  editTitle: 'Foto bearbeiten',
  photoOf: 'Foto vom {{date}}',
  caption: 'Beschreibung (optional)',
  saved: 'Foto gespeichert',
  metadataFootnote: 'Standort- und Kameradaten werden aus dem Foto entfernt.',
  importFailed:
    'Das Foto ließ sich nicht speichern. Prüfe den freien Speicher deines Handys oder wähle ein anderes Bild.',
  empty: {
    title: 'Noch keine Fotos',
    message: 'Halte Veränderungen fest. Bei jedem Foto entscheidest du, ob es nur auf diesem Gerät bleibt.',
    action: 'Erstes Foto hinzufügen',
  },
  source: {
    camera: 'Kamera',
    gallery: 'Galerie',
    preview: 'Das gewählte Foto',
    required: 'Nimm ein Foto auf oder wähle eins aus der Galerie.',
    cameraDenied:
      'Etappe darf die Kamera nicht verwenden. Erlaube es in den System\u00ADeinstellungen oder wähle ein Foto aus der Galerie.',
    failed:
      'Es ließ sich kein Bild öffnen. Prüfe, ob Etappe auf Kamera und Fotos zugreifen darf, und versuch es noch einmal.',
  },
  storage: {
    label: 'Speicherort des Fotos',
    device: {
      title: 'Nur auf dem Gerät',
      message: 'Wird nie hochgeladen. Ohne Export geht es mit dem Handy verloren.',
    },
    cloud: {
      title: 'Cloud',
      message: 'Verschlüsselt in Deutschland gespeichert, für all deine Handys.',
    },
  },
  statuses: {
    device: 'Nur auf dem Gerät',
    moving: 'Wird aus der Cloud entfernt',
    remote: 'Wartet auf dein anderes Handy',
    pending: 'Wartet aufs Hochladen',
    uploaded: 'Hochgeladen',
    failed: 'Nicht hochgeladen',
  },
  problems: {
    notDownloaded:
      'Dieses Foto ist noch nicht auf diesem Handy. Es wird geladen, sobald der Server erreichbar ist.',
    notUploaded: 'Öffne Etappe auf dem Handy, das dieses Foto hat, damit es hochgeladen wird.',
    fileMissing: 'Die Datei dieses Fotos fehlt oder ist beschädigt.',
  },
  uploadFailed_one: '{{count}} Foto ließ sich nicht hochladen.',
  uploadFailed_other: '{{count}} Fotos ließen sich nicht hochladen.',
  uploadErrors: {
    photo_quota_exceeded:
      'Dein Cloud-Speicher von 1 GB ist voll. Lösche Cloud-Fotos oder behalte einige nur auf dem Gerät.',
    photo_too_large: 'Ein Foto darf höchstens 10 MB groß sein.',
    photo_not_jpeg: 'Die Datei ist beschädigt.',
    file_missing: 'Die Datei fehlt auf diesem Handy.',
    other: 'Der Server hatte ein Problem, aber es ist nichts verloren.',
  },
  moveErrors: {
    downloadFailed:
      'Dieses Handy muss das Foto erst herunterladen. Prüfe deine Verbindung und versuch es noch einmal.',
    fileMissing: 'Dieses Foto ist noch nicht hochgeladen. Ändere es auf dem Handy, auf dem es liegt.',
  },
  deletion: {
    title: 'Foto löschen?',
    device: 'Etappe hat keine weitere Kopie. Das lässt sich nicht rückgängig machen.',
    cloud: 'Es wird vom Server und von all deinen Handys gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  viewer: {
    newer: 'Neueres Foto',
    older: 'Älteres Foto',
    zoom: 'Vergrößern oder verkleinern',
    position: '{{position}} von {{total}}',
    weightOnDate: '{{weight}} am {{date}}',
  },
  compare: {
    title: 'Fotos vergleichen',
    emptyTitle: 'Noch nichts zu vergleichen',
    needsTwo: 'Ab zwei Fotos kannst du sie nebeneinander vergleichen.',
    layout: 'Ansicht',
    sideBySide: 'Nebeneinander',
    slider: 'Schieberegler',
    divider: 'Trennlinie zwischen den Fotos',
    left: 'Linkes Foto',
    right: 'Rechtes Foto',
    noWeight: 'Kein Gewicht erfasst',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
  },
};
