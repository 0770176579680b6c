export const workingState = {
  title: 'Arbeitsstatus',
  states: {
    driving: 'Lenkzeit',
    other_work: 'Andere Arbeit',
    availability: 'Bereitschaft',
    rest: 'Ruhezeit',
  },
  shortStates: {
    driving: 'Lenken',
    other_work: 'Arbeit',
    availability: 'Bereit',
    rest: 'Ruhe',
  },
  stateSince: {
    driving: 'Lenkzeit seit {{time}}',
    other_work: 'Andere Arbeit seit {{time}}',
    availability: 'Bereitschaft seit {{time}}',
    rest: 'Ruhezeit seit {{time}}',
  },
  since: 'seit {{time}}',
  totalToday: '{{duration}} heute',
  breakIn: 'Pause in {{duration}}',
  breakDue: 'Pause fällig',
  manual: 'Nachtrag',
  showMore: 'Mehr anzeigen',
  tachographMismatch:
    'Der Tachograph zeigte zuletzt „{{state}}“. Das zählt, bis du deinen Status neu setzt.',
  none: {
    title: 'Kein Status gesetzt',
    text: 'Wähle, was du gerade machst.',
  },
  earlier: {
    title: 'Heute bisher',
    emptyTitle: 'Noch nichts',
    emptyText: 'Hier steht jeder Status, den du beendest.',
  },
  chart: {
    summary:
      'Tagesdiagramm. Lenkzeit {{driving}}, andere Arbeiten {{work}}, Bereitschaftszeit {{availability}}, Ruhezeit {{rest}}.',
    showDetail: 'Details zur Tätigkeit anzeigen',
  },
  record: {
    title: 'Nachtrag',
    add: 'Tätigkeit nachtragen',
    start: 'Beginn',
    end: 'Ende',
    duration: 'Dauer: {{duration}}',
    note: 'Notiz',
    notePlaceholder: 'Optional',
    replaces: 'Dieser Nachtrag ersetzt',
    sentSheet:
      'Du hast den Bericht für diesen Tag schon gesendet. Sende ihn nach dem Speichern erneut.',
    acceptedSheet:
      'Die Dispo hat diesen Tag bestätigt. Die Summen bleiben, und die Dispo sieht deine Änderung.',
    save: 'Nachtrag speichern',
    saved: 'Nachtrag gespeichert',
    errors: {
      reversed: 'Das Ende muss nach dem Beginn liegen.',
      future: 'Das Ende darf nicht in der Zukunft liegen.',
      tooOld:
        'Du kannst die letzten {{dayCount}} Tage nachtragen. Für ältere frag die Dispo.',
    },
  },
};
