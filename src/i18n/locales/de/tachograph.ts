export const tachograph = {
  title: 'Tachograph',
  advisory: 'Diese Werte sind Richtwerte. Maßgeblich ist immer der Tachograph.',
  crewRules: 'Es gelten die Regeln für den Mehrfahrerbetrieb.',
  shortHistory:
    'Deine Daten decken die letzte Woche nicht ganz ab. Du hast vielleicht weniger Zeit als angezeigt.',
  fraction: '{{part}} von {{total}}',
  sources: {
    tachograph: 'Tachograph, Stand {{time}}',
    states: 'Aus deinen Statusangaben',
    name: 'Quelle: {{source}}',
  },
  empty: {
    title: 'Keine Daten vom Tachographen',
    text: 'Bis sie kommen, zählt für deine Zeiten der Status, den du setzt.',
    action: 'Neu prüfen',
  },
  stale: {
    title: 'Daten sind {{age}} alt',
    counting: 'Deine Zeit zählt jetzt als „{{state}}“.',
    notCounting: 'Bis du deinen Status setzt, wird nichts gezählt.',
    action: 'Status setzen',
  },
  gap: {
    text: 'Von {{start}} bis {{end}} ist nichts erfasst. Das zählt als Ruhezeit.',
    action: 'Nachtragen',
  },
  rings: {
    break: 'Bis Pause',
    daily: 'Rest heute',
    weekly: 'Rest Woche',
    summary:
      'Restlenkzeit: {{untilBreak}} bis zur Fahrtunterbrechung, {{daily}} heute, {{weekly}} diese Woche',
    unknown: 'Restlenkzeit: noch nicht bekannt',
  },
  chart: {
    today: 'Heute, {{day}}',
    previousDay: 'Voriger Tag',
    nextDay: 'Nächster Tag',
    previousActivity: 'Vorige Tätigkeit',
    nextActivity: 'Nächste Tätigkeit',
    gap: 'Unbekannt',
    emptyDay: 'An diesem Tag wurde nichts erfasst.',
  },
  driving: {
    title: 'Lenkzeit',
    daily: 'Tageslenkzeit',
    weekly: 'Wochenlenkzeit',
    fortnight: 'Doppelwoche',
    extensions: 'Übrige 10-Stunden-Tage',
  },
  rest: {
    title: 'Fahrtunterbrechung und Ruhezeit',
    permittedDriving: 'Pause oder Ruhezeit in',
    nextBreak: 'Mindestdauer der Pause',
    dailyDeadline: 'Tägliche Ruhezeit beginnen bis',
    shortDeadline: 'Oder reduziert (9 h) bis',
    reductions: 'Übrige reduzierte Ruhezeiten',
    weeklyDeadline: 'Wöchentliche Ruhezeit beginnen bis',
    weeklyLength: 'Kürzeste wöchentliche Ruhezeit',
    compensation: '{{duration}} Ruhezeit ausgleichen bis',
  },
  work: {
    title: 'Arbeitszeit',
    continuous: 'Seit der letzten Pause',
    weekly: 'Diese Woche',
    owedBreak: 'Offene Pause in dieser Schicht',
  },
  warnings: {
    break: {
      title_one: 'Pause fällig in einer Minute',
      title_other: 'Pause fällig in {{count, number}} Minuten',
      text: 'Such dir einen Parkplatz.',
    },
    breakNow: {
      title: 'Pause jetzt fällig',
      text: 'Du hast viereinhalb Stunden Lenkzeit erreicht.',
    },
    daily: {
      title: 'Tageslenkzeit erreicht',
      text: 'Du bist seit deiner täglichen Ruhezeit neun Stunden gefahren.',
    },
    weekly: {
      title: 'Wochenlenkzeit erreicht',
      text: 'Du bist diese Woche 56 Stunden gefahren.',
    },
  },
};
