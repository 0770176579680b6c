export const alerts = {
  channelName: 'Messages and warnings',
  messages: {
    single: 'Message from dispatch',
    summary_one: '1 new message',
    summary_other: '{{count, number}} new messages',
  },
  routes: {
    added_one: 'New route',
    added_other: '{{count, number}} new routes',
    edited_one: 'Route changed',
    edited_other: '{{count, number}} routes changed',
    cancelled_one: 'Route cancelled',
    cancelled_other: '{{count, number}} routes cancelled',
    withdrawn_one: 'Route taken off your vehicle',
    withdrawn_other: '{{count, number}} routes taken off your vehicle',
  },
  /** `value` always has one decimal, so the unit has one form. */
  temperatureSpeech: {
    reading: '{{title}}. {{value}} degrees. Check the cooling unit.',
    silent: '{{title}}. Check the cooling unit.',
  },
  service: {
    channelName: 'Running in the background',
    title: 'Listening for dispatch',
    text: 'Messages and warnings reach you while you navigate.',
  },
  voice: {
    title: 'Voice alerts',
    confirmation: 'Voice alerts are on.',
  },
  problems: {
    title: 'Alerts may not reach you',
    noEngine: {
      title: 'No speech engine',
      text: 'Nothing can be spoken. Tap to install one, then restart this device.',
    },
    noVoice: {
      title: 'No voice for your language',
      text: 'Alerts may be hard to understand. Tap to install one.',
    },
    notificationsOff: {
      title: 'Notifications are off',
      text: 'You see no alerts while you navigate. Tap to turn them on.',
    },
    batteryRestricted: {
      title: 'Battery optimisation is on',
      text: 'It can stop alerts on a long drive. Tap to turn it off for Kilopost.',
    },
    settingsUnavailable: 'Could not open that. Look in this device’s settings.',
  },
};
