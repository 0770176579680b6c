export const crew = {
  title: 'Crew',
  driver: 'Driver',
  coDriver: 'Co-driver',
  active: 'Active',
  expired:
    '{{expiredName}} was signed out. Everything you record is now logged for {{activeName}}.',
  add: {
    title: 'Add co-driver',
    detail: 'Needed for a crew change',
    intro:
      'Your co-driver signs in here once. After that you can change drivers at any time, also without a connection.',
    done: '{{name}} is signed in as co-driver',
  },
  change: {
    title: 'Crew change',
    text: '{{incomingName}} takes over. What does {{outgoingName}} do now?',
    states: { rest: 'Off duty', availability: 'In the passenger seat' },
    confirm: 'Change driver',
    done: '{{name}} is now the driver',
  },
  remove: {
    action: 'Sign out co-driver',
    title: 'Sign out {{name}}?',
    text: 'You stay signed in, and the rules for a single driver apply to you.',
    openState: 'Your co-driver’s state keeps running: {{state}}.',
    setRest: 'Set Rest',
    unsent_one:
      '1 of their items has not been sent yet. It goes out when they sign in here again.',
    unsent_other:
      '{{count, number}} of their items have not been sent yet. They go out when they sign in here again.',
  },
};
