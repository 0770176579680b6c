export const formats = {
  day: 'ddd D MMM',
  today: 'Dziś',
  yesterday: 'Wczoraj',
  tomorrow: 'Jutro',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  number: '{{value, number}}',
};
