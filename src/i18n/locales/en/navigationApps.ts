export const navigationApps = {
  title: 'Navigation app',
  navigate: 'Navigate',
  notChosen: 'Not chosen yet',
  firstChoice:
    'Which app do you navigate with? You can change this in Settings.',
  missingTitle: '{{app}} is not installed',
  missingText: 'Use another app for this trip.',
  truckRouting: 'Paid · routes for trucks',
  carRouting: 'Free · routes for cars, not trucks',
  names: {
    sygicTruck: 'Sygic Truck',
    copilotTruck: 'CoPilot Truck',
    googleMaps: 'Google Maps',
    waze: 'Waze',
    deviceMap: 'Device map',
  },
};
