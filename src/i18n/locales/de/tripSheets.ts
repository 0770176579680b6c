export const tripSheets = {
  title: 'Berichte',
  sheet: 'Tagesbericht',
  distance: '{{distance, number}} km',
  distanceUnit: 'km',
  save: 'Speichern',
  saved: 'Kilometerstand gespeichert',
  send: 'Senden',
  sending: 'Der Tagesbericht ist unterwegs',
  sendingLater: 'Gespeichert. Er geht raus, sobald du wieder Netz hast.',
  accepted:
    'Die Dispo hat diesen Bericht bestätigt. Die Summen sind endgültig.',
  changedAfterAcceptance:
    'Dieser Tag wurde nach der Bestätigung geändert. Die bestätigten Summen bleiben.',
  undelivered: {
    text: 'Dieser Bericht ist nicht bei der Dispo angekommen.',
    action: 'Details',
  },
  statuses: {
    draft: 'Entwurf',
    restDay: 'Ruhetag',
    notSent: 'Nicht gesendet',
    queued: 'Wartet',
    failed: 'Sendefehler',
    rejected: 'Abgelehnt',
    sent: 'Gesendet',
    accepted: 'Bestätigt',
  },
  week: {
    current: 'Diese Woche',
    previous: 'Letzte Woche',
    numbered: 'KW {{number}}',
    driving: '{{duration}} Lenkzeit',
  },
  empty: {
    title: 'Noch keine Tagesberichte',
    text: 'Jeder Tagesbericht entsteht aus deinen Statusangaben.',
    action: 'Status setzen',
  },
  odometer: {
    start: 'km Beginn',
    end: 'km Ende',
    prefilled: 'Letzter Stand',
    errors: {
      negative: 'Darf nicht unter dem Beginn liegen.',
      implausible: 'Das sind über {{maximum, number}} km an einem Tag.',
    },
  },
  timeline: {
    title: 'Verlauf',
    companyTime: 'In der Zeitzone der Firma',
    emptyTitle: 'Nichts erfasst',
    emptyText: 'An diesem Tag wurde kein Status gesetzt.',
  },
};
