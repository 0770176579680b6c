export const about = {
  title: 'About',
  rowTitle: 'About Kilopost',
  version: 'Version {{version}}',
  mapCredit: 'Maps © Mapbox © OpenStreetMap',
  licenses: 'Open-source licences',
  license: 'Licence',
};
