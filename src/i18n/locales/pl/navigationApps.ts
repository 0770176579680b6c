export const navigationApps = {
  title: 'Nawigacja',
  navigate: 'Nawiguj',
  notChosen: 'Jeszcze nie wybrano',
  firstChoice: 'Jakiej nawigacji używasz? Możesz to zmienić w Ustawieniach.',
  missingTitle: 'Brak aplikacji {{app}}',
  missingText: 'Na ten przejazd wybierz inną aplikację.',
  truckRouting: 'Płatna · trasy dla ciężarówek',
  carRouting: 'Darmowa · dla osobówek, nie ciężarówek',
  names: {
    sygicTruck: 'Sygic Truck',
    copilotTruck: 'CoPilot Truck',
    googleMaps: 'Mapy Google',
    waze: 'Waze',
    deviceMap: 'Mapa w urządzeniu',
  },
};
