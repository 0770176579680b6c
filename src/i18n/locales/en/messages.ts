export const messages = {
  title: 'Messages',
  dispatch: 'Dispatch',
  message: 'Message',
  quotation: '“{{body}}”',
  markedRead: 'Marked as read',
  count_one: '1 message',
  count_other: '{{count, number}} messages',
  unread_one: '1 unread',
  unread_other: '{{count, number}} unread',
  send: 'Send',
  showLatest: 'Go to the latest message',
  offline: 'No connection. Messages go out when you are back online.',
  noVehicle: 'You can write to dispatch as soon as you have a vehicle.',
  tooLong_one:
    'A message can have {{maximum, number}} characters. Remove 1 to send it.',
  tooLong_other:
    'A message can have {{maximum, number}} characters. Remove {{count, number}} to send it.',
  empty: {
    title: 'No messages yet',
    text: 'Write to dispatch, or pick a quick reply.',
  },
  statuses: {
    queued: 'Queued',
    sent: 'Sent',
    read: 'Read',
    failed: 'Not sent. Tap to retry',
  },
  pages: {
    before: 'Show earlier messages',
    after: 'Show later messages',
    offline: 'More messages load when you are back online.',
    failed: 'Could not load more. Tap to retry',
  },
  days: {
    open: 'Jump to date',
    close: 'Hide dates',
    incomplete: 'Earlier days cannot be loaded right now.',
    failed: 'Could not load that day. Try again when you have a connection.',
    /** A moment pattern. */
    formatWithYear: 'ddd D MMM YYYY',
  },
  templates: {
    title: 'Quick replies',
    ok: 'OK',
    late: 'Running late',
    loaded: 'Loaded',
    call: 'Call me',
    unloaded: 'Unloaded',
    waiting: 'Waiting at the ramp',
    traffic: 'Stuck in traffic',
    break: 'Taking a break',
  },
};
