export const formats = {
  day: 'ddd D. M.',
  today: 'Dnes',
  yesterday: 'Včera',
  tomorrow: 'Zítra',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  number: '{{value, number}}',
};
