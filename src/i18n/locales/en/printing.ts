export const printing = {
  title: 'Print',
  action: 'Print',
  printHandover: 'Print handover',
  openWithStatus_zero: 'Print, {{status}}',
  openWithStatus_one: 'Print, {{status}}, {{count, number}} job kept',
  openWithStatus_other: 'Print, {{status}}, {{count, number}} jobs kept',
  templates: { handover: 'Handover', temperatureLog: 'Temperature log' },
  preview: 'Paper preview',
  stop: 'Stop',
  unit: 'Trailer or container',
  period: 'Period',
  periods: {
    sixHours: 'Last 6 hours',
    day: 'Last 24 hours',
    sinceLoading: 'Since loading',
    sinceAttached: 'Since attached',
    week: 'Last 7 days',
  },
  periodStart: 'From {{time}}',
  incompleteLog: 'Not all readings could be loaded. The printout says so.',
  noStops: {
    title: 'No stop to hand over',
    text: 'A handover document belongs to a stop. Start a route first.',
  },
  noUnitsText: 'Attach a trailer or container to print its temperature log.',
  printed: 'Sent to the printer',
  failures: {
    unavailable: {
      title: 'Printer unavailable',
      text: 'Your job is kept. Turn the printer on and bring it close.',
    },
    interrupted: {
      title: 'Printing was cut off',
      text: 'Your job is kept. Check the paper and the battery.',
    },
  },
  recovered: {
    title: 'The printer is back',
    text: 'Your job is kept. Tap Try again to print it.',
  },
  retry: 'Try again',
  discard: {
    action: 'Discard',
    title: 'Discard this print job?',
    text: 'Only the printout is dropped. Everything you recorded stays saved.',
    confirm: 'Discard job',
  },
};
