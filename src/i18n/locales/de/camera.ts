export const camera = {
  starting: 'Kamera startet',
  takePhoto: 'Foto aufnehmen',
  addPhoto: 'Foto hinzufügen',
  retakePhoto: 'Neues Foto',
  removePhoto: 'Foto entfernen',
  gallery: 'Galerie',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  allow: 'Kamera erlauben',
  openSettings: 'Einstellungen öffnen',
  hints: {
    photo: 'Die ganze Seite muss in den Rahmen',
    scan: 'Kamera auf einen Code richten',
    result: 'Code gelesen',
  },
  problems: {
    notAsked: {
      title: 'Kamera verwenden',
      photo: 'Mit der Kamera fotografierst du deine Papiere für die Dispo.',
      scan: 'Kilopost liest Etiketten mit der Kamera. Es wird kein Bild gespeichert.',
    },
    denied: {
      title: 'Kamera nicht erlaubt',
      photo:
        'Für Fotos braucht Kilopost die Kamera. Erlaube sie oder nimm die Galerie.',
      scan: 'Zum Scannen braucht Kilopost die Kamera. Erlaube sie oder tippe den Code ein.',
    },
    blocked: {
      title: 'Kamerazugriff ist aus',
      photo:
        'Für Fotos braucht Kilopost die Kamera. Erlaube sie in den Einstellungen oder nimm die Galerie.',
      scan: 'Zum Scannen braucht Kilopost die Kamera. Erlaube sie in den Einstellungen oder tippe den Code ein.',
    },
    missing: {
      title: 'Keine Kamera gefunden',
      photo:
        'Nimm die Galerie. Hat das Gerät eine Kamera, starte Kilopost neu.',
      scan: 'Tippe den Code ein. Hat das Gerät eine Kamera, starte Kilopost neu.',
    },
    failed: {
      title: 'Die Kamera ist ausgefallen',
      photo:
        'Vielleicht nutzt eine andere App sie. Versuche es erneut oder nimm die Galerie.',
      scan: 'Vielleicht nutzt eine andere App sie. Versuche es erneut oder tippe den Code ein.',
    },
  },
};
