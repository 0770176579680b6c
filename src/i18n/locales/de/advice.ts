export const advice = {
  stopBy: {
    break: 'Spätestens {{time}}: {{duration}} Pause',
    dailyRest: 'Spätestens {{time}}: Tagesruhezeit',
    extendedDriving: 'Spätestens {{time}}: Ende 10-h-Tag',
    shortDailyRest: 'Spätestens {{time}}: 9 h Ruhezeit',
    weeklyLimit: 'Spätestens {{time}}: Wochenlimit',
    weeklyRest: 'Spätestens {{time}}: Wochenruhezeit',
  },
  stopNow: {
    break: 'Jetzt halten: {{duration}} Pause',
    dailyRest: 'Jetzt halten: Tagesruhezeit',
    extendedDriving: 'Jetzt halten: Ende 10-h-Tag',
    shortDailyRest: 'Jetzt halten: 9 h Ruhezeit',
    weeklyLimit: 'Jetzt halten: Wochenlimit',
    weeklyRest: 'Jetzt halten: Wochenruhezeit',
  },
  warnings: {
    text: 'Plane deinen Halt.',
    workBreak_zero: 'Arbeitspause jetzt fällig',
    workBreak_one: 'Arbeitspause fällig in einer Minute',
    workBreak_other: 'Arbeitspause fällig in {{count, number}} Minuten',
    dailyLimit_zero: 'Tageslenkzeit aufgebraucht',
    dailyLimit_one: 'Tageslenkzeit endet in einer Minute',
    dailyLimit_other: 'Tageslenkzeit endet in {{count, number}} Minuten',
    dailyRest_zero: 'Tägliche Ruhezeit jetzt fällig',
    dailyRest_one: 'Tägliche Ruhezeit fällig in einer Minute',
    dailyRest_other: 'Tägliche Ruhezeit fällig in {{count, number}} Minuten',
    weeklyLimit_zero: 'Wochenstunden aufgebraucht',
    weeklyLimit_one: 'Wochenlimit in einer Minute',
    weeklyLimit_other: 'Wochenlimit in {{count, number}} Minuten',
    weeklyRest_zero: 'Wöchentliche Ruhezeit jetzt fällig',
    weeklyRest_one: 'Wöchentliche Ruhezeit fällig in einer Minute',
    weeklyRest_other:
      'Wöchentliche Ruhezeit fällig in {{count, number}} Minuten',
  },
  rest: {
    nextBreak: '{{duration}} Pause um {{time}}',
    nextRest: '{{duration}} Ruhe um {{time}}',
    complete: 'Wochenruhezeit erfüllt',
    leaveFrom: 'Abfahrt ab {{time}}',
    leaveNow: 'Du darfst fahren',
    finishedTitle: 'Pause beendet',
    finishedText: 'Du darfst weiterfahren.',
    mute: {
      label: 'Ich gehe schlafen: Pausenende nicht ansagen',
      saved: 'Das Ende dieser Pause weckt dich nicht',
    },
    unmute: {
      label: 'Pausenende ansagen',
      saved: 'Das Ende dieser Pause wird angesagt',
    },
  },
  endRest: {
    breakPart_one: 'Noch 1 Minute bis zur 15-Minuten-Pause',
    breakPart_other: 'Noch {{count, number}} Minuten bis zur 15-Minuten-Pause',
    workBreak_one: 'Noch 1 Minute bis zur vollen Arbeitspause',
    workBreak_other:
      'Noch {{count, number}} Minuten bis zur vollen Arbeitspause',
    fullBreak_one: 'Noch 1 Minute bis zur vollen Pause',
    fullBreak_other: 'Noch {{count, number}} Minuten bis zur vollen Pause',
    reducedDailyRest_one: 'Noch 1 Minute bis zu 9 Stunden Ruhezeit',
    reducedDailyRest_other:
      'Noch {{count, number}} Minuten bis zu 9 Stunden Ruhezeit',
    dailyRest_one: 'Noch 1 Minute bis zur vollen täglichen Ruhezeit',
    dailyRest_other:
      'Noch {{count, number}} Minuten bis zur vollen täglichen Ruhezeit',
    reducedWeeklyRest_one: 'Noch 1 Minute bis zu 24 Stunden Ruhezeit',
    reducedWeeklyRest_other:
      'Noch {{count, number}} Minuten bis zu 24 Stunden Ruhezeit',
    weeklyRest_one: 'Noch 1 Minute bis zur vollen wöchentlichen Ruhezeit',
    weeklyRest_other:
      'Noch {{count, number}} Minuten bis zur vollen wöchentlichen Ruhezeit',
    text: 'Warte bis {{time}}, damit sie zählt.',
    keepResting: 'Weiter ruhen',
    confirm: 'Beenden',
  },
  arrival: {
    estimate: 'Ca. {{time}}',
    estimateLocal: 'Ca. {{time}} Ortszeit',
    onTime: 'Pünktlich',
    tight: 'Knapp',
    late: '{{duration}} zu spät',
    includedRest: 'Inkl. {{duration}} Pause',
    tellDispatch: 'Melden',
    message:
      'Ich verspäte mich bei {{stop}}. Voraussichtliche Ankunft: {{day}}, {{time}}.',
    messageLocal:
      'Ich verspäte mich bei {{stop}}. Voraussichtliche Ankunft: {{day}}, {{time}} Ortszeit.',
  },
  onSite: {
    label: 'Standzeit',
    timer: 'Standzeit: {{duration}}',
  },
  temperature: {
    deviations: {
      tooWarm: 'Zu warm',
      tooCold: 'Zu kalt',
    },
    alarms: {
      tooWarm: '{{number}} ist zu warm',
      tooCold: '{{number}} ist zu kalt',
      silent: 'Keine Temperatur von {{number}}',
    },
    readingText: '{{celsius}} um {{time}}. Soll: {{range}}.',
    silentText: 'Nichts seit {{time}}. Prüfe das Kühlaggregat.',
    offlineText: 'Keine Verbindung. Prüfe die Anzeige am Kühlaggregat.',
    outOfRange: 'Abweichung',
    excursionNote_zero: 'Keine Abweichungen.',
    excursionNote_one: '{{count, number}} Abweichung von {{duration}}.',
    excursionNote_other:
      '{{count, number}} Abweichungen, insgesamt {{duration}}.',
    ongoing: 'dauert an',
  },
};
