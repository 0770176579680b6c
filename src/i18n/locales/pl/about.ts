export const about = {
  title: 'O aplikacji',
  rowTitle: 'O aplikacji Kilopost',
  version: 'Wersja {{version}}',
  mapCredit: 'Mapy © Mapbox © OpenStreetMap',
  licenses: 'Licencje open source',
  license: 'Licencja',
};
