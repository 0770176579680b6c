export const routes = {
  title: 'Routes',
  route: 'Route',
  new: 'New',
  start: 'Start route',
  started: 'Route started',
  continue: 'Continue route',
  openActive: 'Open active route',
  visited: 'Visited',
  checkAgain: 'Check again',
  anotherActive: 'Finish {{name}} before you start this route.',
  stopCount_one: '1 stop',
  stopCount_other: '{{count, number}} stops',
  progress_one: '{{doneCount}} of 1 stop done',
  progress_other: '{{doneCount}} of {{count, number}} stops done',
  skippedCount: '{{skippedCount}} skipped',
  map_one: 'Map with 1 stop',
  map_other: 'Map with {{count, number}} stops',
  statuses: {
    assigned: 'Assigned',
    active: 'Active',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  empty: {
    all: {
      title: 'No routes yet',
      text: 'New routes from dispatch appear here by themselves.',
    },
    assigned: {
      title: 'Nothing assigned',
      text: 'New routes from dispatch appear here by themselves.',
    },
    active: {
      title: 'No active route',
      text: 'Open an assigned route and start it.',
    },
    done: {
      title: 'Nothing finished yet',
      text: 'Finished routes stay here for 14 days.',
    },
  },
  ended: {
    done: { title: 'Route complete', text: 'No stops are left on this route.' },
    cancelled: {
      title: 'Route cancelled',
      text: 'Dispatch cancelled this route. The work you did is kept.',
    },
    assigned: {
      title: 'Route not started',
      text: 'This route is back in your assigned routes.',
    },
  },
  unavailable: {
    title: 'Route no longer available',
    text: 'Dispatch removed this route or gave it to another vehicle.',
  },
  reorder: {
    label: 'Then · drag to reorder',
    saved: 'New stop order',
    details: 'Stop details',
    first: 'Go here next',
    earlier: 'Move up',
    later: 'Move down',
  },
};
