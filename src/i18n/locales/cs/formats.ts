export const formats = {
  day: 'ddd D. M.',
  today: 'Dnes',
  yesterday: 'Včera',
  tomorrow: 'Zítra',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  number: '{{value, number}}',
};
