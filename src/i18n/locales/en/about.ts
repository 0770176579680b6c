export const about = {
  title: 'About',
  rowTitle: 'About Kilopost',
  version: 'Version {{version}}',
  mapCredit: 'Maps ©\u00a0Mapbox ©\u00a0OpenStreetMap',
  licenses: 'Open-source licences',
  license: 'Licence',
};
