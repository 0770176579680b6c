export const navigationApps = {
  title: 'Navigace',
  navigate: 'Navigovat',
  notChosen: 'Zatím nevybráno',
  firstChoice: 'Kterou navigaci používáte? Změnit ji můžete v Nastavení.',
  missingTitle: 'Chybí aplikace {{app}}',
  missingText: 'Pro tuto jízdu použijte jinou aplikaci.',
  truckRouting: 'Placená · trasy pro kamiony',
  carRouting: 'Zdarma · pro osobní auta, ne kamiony',
  names: {
    sygicTruck: 'Sygic Truck',
    copilotTruck: 'CoPilot Truck',
    googleMaps: 'Mapy Google',
    waze: 'Waze',
    deviceMap: 'Mapa v zařízení',
  },
};
