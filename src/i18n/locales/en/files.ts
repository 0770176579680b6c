export const files = {
  kilobytes: '{{size, number}} kB',
  megabytes: '{{size, number}} MB',
  tooLarge: 'This file is {{size}}. The limit is 20 MB.',
  empty: 'This file is empty. Choose another one.',
  inputFailed: 'That did not work. Check the free storage and try again.',
};
