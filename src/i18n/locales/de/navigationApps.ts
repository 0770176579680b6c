export const navigationApps = {
  title: 'Navi-App',
  navigate: 'Zum Navi',
  notChosen: 'Noch nicht gewählt',
  firstChoice:
    'Mit welcher App navigierst du? Du kannst das in den Einstellungen ändern.',
  missingTitle: '{{app}} ist nicht installiert',
  missingText: 'Nimm für diese Fahrt eine andere App.',
  truckRouting: 'Kostenpflichtig · Lkw-Routen',
  carRouting: 'Gratis · für Pkw, nicht für Lkw',
  names: {
    sygicTruck: 'Sygic Truck',
    copilotTruck: 'CoPilot Truck',
    googleMaps: 'Google Maps',
    waze: 'Waze',
    deviceMap: 'Karten-App des Geräts',
  },
};
