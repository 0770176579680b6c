export const messages = {
  title: 'Nachrichten',
  dispatch: 'Dispo',
  message: 'Nachricht',
  quotation: '„{{body}}“',
  markedRead: 'Als gelesen markiert',
  count_one: '{{count, number}} Nachricht',
  count_other: '{{count, number}} Nachrichten',
  unread_one: '{{count, number}} ungelesen',
  unread_other: '{{count, number}} ungelesen',
  send: 'Senden',
  showLatest: 'Zur neuesten Nachricht',
  offline:
    'Keine Verbindung. Nachrichten gehen raus, sobald du wieder Netz hast.',
  noVehicle: 'Du kannst der Dispo schreiben, sobald du ein Fahrzeug hast.',
  tooLong_one:
    'Eine Nachricht darf {{maximum, number}} Zeichen haben. Lösche {{count, number}}, um sie zu senden.',
  tooLong_other:
    'Eine Nachricht darf {{maximum, number}} Zeichen haben. Lösche {{count, number}}, um sie zu senden.',
  empty: {
    title: 'Noch keine Nachrichten',
    text: 'Schreib der Dispo oder wähle eine Schnellantwort.',
  },
  statuses: {
    queued: 'Wartet',
    sent: 'Gesendet',
    read: 'Gelesen',
    failed: 'Nicht gesendet. Zum Senden tippen',
  },
  pages: {
    before: 'Frühere Nachrichten',
    after: 'Spätere Nachrichten',
    offline: 'Weitere Nachrichten laden, sobald du wieder Netz hast.',
    failed: 'Nicht geladen. Noch mal tippen',
  },
  days: {
    open: 'Zu Datum springen',
    close: 'Tage ausblenden',
    incomplete: 'Frühere Tage lassen sich gerade nicht laden.',
    failed:
      'Der Tag ließ sich nicht laden. Versuche es erneut, wenn du Netz hast.',
    formatWithYear: 'ddd D. MMM YYYY',
  },
  templates: {
    title: 'Schnellantworten',
    ok: 'OK',
    late: 'Komme später',
    loaded: 'Beladen',
    call: 'Bitte anrufen',
    unloaded: 'Entladen',
    waiting: 'Warte an der Rampe',
    traffic: 'Stehe im Stau',
    break: 'Mache Pause',
  },
};
