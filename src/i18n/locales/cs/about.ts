export const about = {
  title: 'O aplikaci',
  rowTitle: 'O aplikaci Kilopost',
  version: 'Verze {{version}}',
  mapCredit: 'Mapy © Mapbox © OpenStreetMap',
  licenses: 'Licence open source',
  license: 'Licence',
};
