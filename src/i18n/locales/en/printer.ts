export const printer = {
  title: 'Printer',
  choose: 'Choose a printer',
  statuses: {
    unpaired: 'No printer paired',
    connecting: 'Connecting…',
    connected: 'Connected',
    disconnected: 'Not connected',
    printing: 'Printing…',
    off: 'Bluetooth is off',
    requestable: 'Bluetooth access is needed',
    blocked: 'Bluetooth access is off',
    unsupported: 'No Bluetooth on this device',
  },
  bluetoothProblems: {
    off: 'Turn Bluetooth on in this device’s settings to print.',
    requestable:
      'Kilopost uses Bluetooth only to find your printer and print on it.',
    blocked:
      'Kilopost cannot print without it. Allow Bluetooth or Nearby devices in settings.',
    unsupported: 'Printing needs a device with Bluetooth.',
  },
  bluetoothActions: {
    requestable: 'Allow Bluetooth',
    blocked: 'Open settings',
  },
  steps: { bluetooth: 'Bluetooth', search: 'Find printer', test: 'Test it' },
  stepProgress: 'Step {{number}} of {{total}}',
  search: {
    running: 'Searching…',
    again: 'Search again',
    instruction: 'Tap your printer. If it asks for a PIN, try 0000 or 1234.',
    found: 'Devices found',
    empty: {
      searching: {
        title: 'Looking for printers',
        text: 'Turn the printer on and keep it close.',
      },
      finished: {
        title: 'No printer found',
        text: 'Check that it is on, close by and not connected to another phone.',
      },
      failed: {
        title: 'Could not search',
        text: 'Turn Bluetooth off and on, then search again.',
      },
    },
    pairingFailed:
      '{{name}} did not answer. Check that it is a printer and turned on.',
  },
  lastConnected: 'last used {{time}}',
  paperWidth: 'Paper width',
  millimetres: '{{width}} mm',
  latin2: {
    title: 'Print all accents',
    detail:
      'Letters such as ř, ł and ő. Turn this off if the test page gets them wrong.',
  },
  testPage: 'Test page',
  done: 'Done',
  change: 'Use another printer',
  forget: {
    action: 'Forget this printer',
    title: 'Forget {{name}}?',
    text: 'You will have to choose a printer before you print again.',
    confirm: 'Forget',
  },
};
