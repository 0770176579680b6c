export const about = {
  title: 'Info',
  rowTitle: 'Über Kilopost',
  version: 'Version {{version}}',
  mapCredit: 'Karten © Mapbox © OpenStreetMap',
  licenses: 'Open-Source-Lizenzen',
  license: 'Lizenz',
};
