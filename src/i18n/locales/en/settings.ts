export const settings = {
  title: 'Settings',
  device: 'This device',
  language: {
    title: 'Language',
    automatic: 'Automatic',
    automaticDetail: 'Follows this device',
  },
  location: {
    title: 'Location',
    granted: 'Added to what you record',
    requestable: 'Off · tap to allow',
    blocked: 'Off · tap to turn on in settings',
    unavailable: 'Turned off or missing on this device',
  },
  appearance: {
    title: 'Appearance',
    night: 'Night',
    day: 'Day',
    automatic: 'Automatic',
    automaticDetail: 'Follows this device',
  },
};
