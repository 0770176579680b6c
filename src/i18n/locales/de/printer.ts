export const printer = {
  title: 'Drucker',
  choose: 'Drucker wählen',
  statuses: {
    unpaired: 'Kein Drucker gekoppelt',
    connecting: 'Verbindet…',
    connected: 'Verbunden',
    disconnected: 'Nicht verbunden',
    printing: 'Druckt…',
    off: 'Bluetooth ist aus',
    requestable: 'Bluetooth-Zugriff nötig',
    blocked: 'Bluetooth-Zugriff ist aus',
    unsupported: 'Gerät hat kein Bluetooth',
  },
  bluetoothProblems: {
    off: 'Schalte zum Drucken Bluetooth in den Geräteeinstellungen ein.',
    requestable:
      'Kilopost nutzt Bluetooth nur, um deinen Drucker zu finden und zu drucken.',
    blocked:
      'Ohne kann Kilopost nicht drucken. Erlaube in den Einstellungen „Bluetooth“ oder „Geräte in der Nähe“.',
    unsupported: 'Zum Drucken brauchst du ein Gerät mit Bluetooth.',
  },
  bluetoothActions: {
    requestable: 'Bluetooth erlauben',
    blocked: 'Einstellungen öffnen',
  },
  steps: {
    bluetooth: 'Bluetooth',
    search: 'Suchen',
    test: 'Testen',
  },
  stepProgress: 'Schritt {{number}} von {{total}}',
  search: {
    running: 'Suche läuft…',
    again: 'Erneut suchen',
    instruction:
      'Tippe auf deinen Drucker. Fragt er nach einer PIN, probiere 0000 oder 1234.',
    found: 'Gefundene Geräte',
    empty: {
      searching: {
        title: 'Drucker werden gesucht',
        text: 'Schalte den Drucker ein und halte ihn in der Nähe.',
      },
      finished: {
        title: 'Kein Drucker gefunden',
        text: 'Prüfe, ob er an, in der Nähe und mit keinem anderen Handy verbunden ist.',
      },
      failed: {
        title: 'Suche fehlgeschlagen',
        text: 'Schalte Bluetooth aus und wieder ein und suche erneut.',
      },
    },
    pairingFailed:
      '{{name}} antwortet nicht. Prüfe, ob es ein Drucker ist und ob er an ist.',
  },
  lastConnected: 'zuletzt {{time}}',
  paperWidth: 'Papierbreite',
  millimetres: '{{width}} mm',
  latin2: {
    title: 'Akzente drucken',
    detail:
      'Etwa ř, ł und ő. Schalte das aus, wenn die Testseite sie falsch zeigt.',
  },
  testPage: 'Testseite',
  done: 'Fertig',
  change: 'Anderen Drucker nutzen',
  forget: {
    action: 'Drucker entfernen',
    title: '{{name}} entfernen?',
    text: 'Vor dem nächsten Druck musst du wieder einen Drucker wählen.',
    confirm: 'Entfernen',
  },
};
