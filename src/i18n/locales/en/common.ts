export const common = {
  appName: 'Kilopost',
  back: 'Back',
  close: 'Close',
  goBack: 'Go back',
  backToHome: 'Back to Home',
  set: 'Set',
  retry: 'Retry',
  loading: 'Loading',
  noConnection: 'No connection',
  saveFailed: 'Not saved. Free up storage on this device and try again.',
  load: {
    offlineText: 'This loads by itself as soon as you are back online.',
    offlineBanner: 'No connection. Your work is saved and sent later.',
    errorTitle: 'Could not load',
    errorText: 'Dispatch cannot be reached right now.',
    errorBanner: 'Cannot reach dispatch. This may be out of date.',
  },
  history: {
    load: 'Show older',
    offline: 'Older entries load when you are back online.',
    failed: 'Could not load older entries.',
    complete: 'There is nothing older.',
  },
  discard: {
    title: 'Leave without saving?',
    text: 'What you entered here will be lost.',
    confirm: 'Leave',
  },
  validation: {
    required: 'Fill in this field.',
    tooLong: 'Use at most {{maximum, number}} characters.',
    invalid: 'Check this entry.',
  },
  crash: {
    title: 'Something went wrong',
    text: 'Everything you saved is safe on this device.',
  },
};
