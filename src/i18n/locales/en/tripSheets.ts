export const tripSheets = {
  title: 'Trip sheets',
  sheet: 'Trip sheet',
  distance: '{{distance, number}} km',
  distanceUnit: 'km',
  save: 'Save',
  saved: 'Odometer saved',
  send: 'Send to dispatch',
  sending: 'The trip sheet is on its way',
  sendingLater: 'Saved. It goes out when you are back online.',
  accepted: 'Dispatch has accepted this sheet. Its totals are final.',
  changedAfterAcceptance:
    'This day changed after dispatch accepted it. The accepted totals stay as they are.',
  undelivered: {
    text: 'This sheet has not reached dispatch.',
    action: 'Details',
  },
  statuses: {
    draft: 'Draft',
    restDay: 'Rest day',
    notSent: 'Not sent',
    queued: 'Queued',
    failed: 'Sending failed',
    rejected: 'Not accepted',
    sent: 'Sent',
    accepted: 'Accepted',
  },
  week: {
    current: 'This week',
    previous: 'Last week',
    numbered: 'Week {{number}}',
    driving: '{{duration}} driving',
  },
  empty: {
    title: 'No trip sheets yet',
    text: 'Each day’s sheet is built from your working states.',
    action: 'Set working state',
  },
  odometer: {
    start: 'Odometer start',
    end: 'Odometer end',
    prefilled: 'Last known reading',
    errors: {
      negative: 'Cannot be below the start.',
      implausible: 'That is over {{maximum, number}} km in one day.',
    },
  },
  timeline: {
    title: 'Timeline',
    companyTime: 'In company time',
    emptyTitle: 'Nothing recorded',
    emptyText: 'No working state was set on this day.',
  },
};
