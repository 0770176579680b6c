export const formats = {
  day: 'ddd D. MMM',
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  number: '{{value, number}}',
};
