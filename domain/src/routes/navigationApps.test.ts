import { buildNavigationUrl } from './navigationApps';

const DESTINATION = { name: 'Depot', lat: 49.4, lon: 11.05 };

it.each([
  [
    'sygicTruck',
    'android',
    'com.sygic.aura://coordinate%7C11.050000%7C49.400000%7Cdrive',
  ],
  [
    'copilotTruck',
    'ios',
    'copilot://mydestination?type=LOCATION&action=GOTO&lat=49.400000&long=11.050000',
  ],
  ['googleMaps', 'android', 'google.navigation:q=49.400000,11.050000'],
  [
    'googleMaps',
    'ios',
    'comgooglemaps://?daddr=49.400000,11.050000&directionsmode=driving',
  ],
  ['waze', 'android', 'waze://?ll=49.400000,11.050000&navigate=yes'],
  ['deviceMap', 'android', 'geo:0,0?q=49.400000,11.050000(Depot)'],
  [
    'deviceMap',
    'ios',
    'https://maps.apple.com/?daddr=49.400000,11.050000&dirflg=d',
  ],
])('builds the URL for %s on %s', (app, platform, expectedUrl) => {
  expect(buildNavigationUrl(app, DESTINATION, platform)).toBe(expectedUrl);
});

it('escapes URL syntax in the label', () => {
  const url = buildNavigationUrl(
    'deviceMap',
    { ...DESTINATION, name: 'A&B (gate #3)' },
    'android',
  );

  expect(url).toBe('geo:0,0?q=49.400000,11.050000(A%26B%20%28gate%20%233%29)');
});
