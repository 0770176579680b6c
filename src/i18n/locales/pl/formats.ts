export const formats = {
  day: 'ddd D MMM',
  today: 'Dziś',
  yesterday: 'Wczoraj',
  tomorrow: 'Jutro',
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  number: '{{value, number}}',
};
