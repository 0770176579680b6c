import Config from 'react-native-config';
import { readBuildConfiguration } from './configuration';

jest.mock('react-native-config', () => ({}));

it('cleans values as people type them', () => {
  Object.assign(Config, {
    API_URL: ' https://fleet.example/api/ ',
    MAPBOX_ACCESS_TOKEN: ' ',
  });

  expect(readBuildConfiguration()).toEqual({
    apiUrl: 'https://fleet.example/api',
    mapboxAccessToken: null,
  });
});

it.each([undefined, 'fleet.example'])('refuses the API_URL %j', apiUrl => {
  Config.API_URL = apiUrl;

  expect(readBuildConfiguration).toThrow(/API_URL must be an http\(s\) URL/);
});
