export const common = {
  appName: 'Kilopost',
  back: 'Zurück',
  close: 'Schließen',
  goBack: 'Zurück',
  backToHome: 'Zur Startseite',
  set: 'Übernehmen',
  retry: 'Noch mal',
  loading: 'Wird geladen',
  noConnection: 'Keine Verbindung',
  saveFailed:
    'Nicht gespeichert. Mach auf dem Gerät Speicher frei und versuche es erneut.',
  load: {
    offlineText: 'Das lädt von selbst, sobald du wieder Netz hast.',
    offlineBanner:
      'Keine Verbindung. Alles wird gespeichert und später gesendet.',
    errorTitle: 'Laden fehlgeschlagen',
    errorText: 'Die Dispo ist gerade nicht erreichbar.',
    errorBanner: 'Dispo nicht erreichbar. Die Daten können veraltet sein.',
  },
  history: {
    load: 'Ältere anzeigen',
    offline: 'Ältere Einträge laden, sobald du wieder Netz hast.',
    failed: 'Ältere Einträge ließen sich nicht laden.',
    complete: 'Es gibt nichts Älteres.',
  },
  discard: {
    title: 'Ohne Speichern verlassen?',
    text: 'Deine Eingaben hier gehen verloren.',
    confirm: 'Verlassen',
  },
  validation: {
    required: 'Fülle dieses Feld aus.',
    tooLong: 'Höchstens {{maximum, number}} Zeichen sind erlaubt.',
    invalid: 'Prüfe diese Eingabe.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    text: 'Alles Gespeicherte liegt sicher auf diesem Gerät.',
  },
};
