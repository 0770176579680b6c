export const tachograph = {
  title: 'Tachograph',
  advisory:
    'These figures are advisory. The official record is always the tachograph.',
  crewRules: 'The rules for a two-person crew apply.',
  shortHistory:
    'Your records do not cover all of last week, so you may have less time left than shown.',
  fraction: '{{part}} of {{total}}',
  sources: {
    tachograph: 'Tachograph as of {{time}}',
    states: 'From your working states',
    name: 'Source: {{source}}',
  },
  empty: {
    title: 'No tachograph data received',
    text: 'Until it arrives, your times come from the working states that you set.',
    action: 'Check again',
  },
  stale: {
    title: 'Data is {{age}} old',
    counting: 'Your time now counts as {{state}}.',
    notCounting: 'Nothing is counted until you set your state.',
    action: 'Set state',
  },
  gap: {
    text: 'Nothing is recorded from {{start}} to {{end}}. It is counted as rest.',
    action: 'Fill in',
  },
  rings: {
    break: 'Until break',
    daily: 'Left today',
    weekly: 'Left this week',
    summary:
      'Driving time left: {{untilBreak}} until a break, {{daily}} today, {{weekly}} this week',
    unknown: 'Driving time left: not known yet',
  },
  chart: {
    today: 'Today, {{day}}',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    previousActivity: 'Previous activity',
    nextActivity: 'Next activity',
    gap: 'Unknown',
    emptyDay: 'Nothing was recorded on this day.',
  },
  driving: {
    title: 'Driving time',
    daily: 'Since daily rest',
    weekly: 'This week',
    fortnight: 'Two weeks',
    extensions: '10-hour days left',
  },
  rest: {
    title: 'Breaks and rest',
    permittedDriving: 'Next break or rest in',
    nextBreak: 'Break must last',
    dailyDeadline: 'Start daily rest by',
    shortDeadline: 'Or a 9-hour rest by',
    reductions: 'Reduced rests left',
    weeklyDeadline: 'Start weekly rest by',
    weeklyLength: 'Shortest weekly rest',
    compensation: 'Make up {{duration}} of rest by',
  },
  work: {
    title: 'Working time',
    continuous: 'Since last break',
    weekly: 'Worked this week',
    owedBreak: 'Break still owed this shift',
  },
  warnings: {
    break: {
      title_one: 'Break due in 1 minute',
      title_other: 'Break due in {{count, number}} minutes',
      text: 'Look for a place to stop.',
    },
    breakNow: {
      title: 'Break due now',
      text: 'You have reached 4 hours 30 minutes of driving.',
    },
    daily: {
      title: 'Daily driving limit reached',
      text: 'You have driven 9 hours since your daily rest.',
    },
    weekly: {
      title: 'Weekly driving limit reached',
      text: 'You have driven 56 hours this week.',
    },
  },
};
