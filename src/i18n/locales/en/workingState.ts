export const workingState = {
  title: 'Working state',
  states: {
    driving: 'Driving',
    other_work: 'Other work',
    availability: 'Availability',
    rest: 'Rest',
  },
  /** Four of these share one line. */
  shortStates: {
    driving: 'Driving',
    other_work: 'Work',
    availability: 'Available',
    rest: 'Rest',
  },
  stateSince: {
    driving: 'Driving since {{time}}',
    other_work: 'Other work since {{time}}',
    availability: 'Available since {{time}}',
    rest: 'Resting since {{time}}',
  },
  since: 'since {{time}}',
  totalToday: '{{duration}} today',
  breakIn: 'Break in {{duration}}',
  breakDue: 'Break due',
  manual: 'Manual',
  showMore: 'Show more',
  tachographMismatch:
    'The tachograph last showed {{state}}. That counts until you set your state again.',
  none: { title: 'No state set', text: 'Choose what you are doing now.' },
  earlier: {
    title: 'Earlier today',
    emptyTitle: 'Nothing yet',
    emptyText: 'Each state you finish is listed here.',
  },
  chart: {
    summary:
      'Chart of the day. Driving {{driving}}, other work {{work}}, availability {{availability}}, rest {{rest}}.',
    showDetail: 'Show activity details',
  },
  record: {
    title: 'Activity record',
    add: 'Add activity record',
    start: 'Start',
    end: 'End',
    duration: 'Lasts {{duration}}',
    note: 'Note',
    notePlaceholder: 'Optional',
    replaces: 'This record replaces',
    sentSheet:
      'You have already sent this day’s trip sheet. Send it again after saving.',
    acceptedSheet:
      'Dispatch has accepted this day. Its totals stay as they are, and dispatch sees your change.',
    save: 'Save record',
    saved: 'Activity record saved',
    errors: {
      reversed: 'The end must be after the start.',
      future: 'The end cannot be in the future.',
      tooOld:
        'You can add records for the last {{dayCount}} days. Ask dispatch about older ones.',
    },
  },
};
