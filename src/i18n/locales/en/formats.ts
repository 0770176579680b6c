export const formats = {
  /** A moment pattern. */
  day: 'ddd D MMM',
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  number: '{{value, number}}',
};
