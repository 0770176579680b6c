export const files = {
  title: 'Dateien',
  count_one: '{{count, number}} Datei',
  count_other: '{{count, number}} Dateien',
  page: 'Seite {{pageNumber}} von {{pageCount}}',
  statuses: {
    cached: 'Offline verfügbar',
    downloading: 'Wird geladen',
    failed: 'Laden fehlgeschlagen',
  },
  downloadFailed: 'Die Datei ließ sich nicht laden. Versuche es später erneut.',
  notOnDevice: 'Keine Verbindung. Diese Datei ist noch nicht auf dem Gerät.',
  openInApp: 'In anderer App öffnen',
  noApp: 'Keine App auf diesem Gerät kann {{fileName}} öffnen.',
  openFailed: 'Die Datei ließ sich nicht öffnen.',
  noPreview: 'Für diesen Dateityp gibt es keine Vorschau.',
  unreadable:
    'Die Datei lässt sich hier nicht anzeigen. Vielleicht ist sie beschädigt oder geschützt.',
  kilobytes: '{{size, number}} kB',
  megabytes: '{{size, number}} MB',
  tooLarge: 'Die Datei hat {{size}}. Erlaubt sind 20 MB.',
  empty: 'Diese Datei ist leer. Wähle eine andere.',
  inputFailed:
    'Das hat nicht geklappt. Prüfe den freien Speicher und versuche es erneut.',
};
