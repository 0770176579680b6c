import { Linking } from 'react-native';
import { links } from './links';

it('resolves to true when an app opens the URL', async () => {
  Linking.openURL.mockResolvedValue(undefined);

  expect(await links.openUrl('waze://')).toBe(true);
});

it('resolves to false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(
    new Error('No Activity found to handle Intent'),
  );

  expect(await links.openUrl('waze://')).toBe(false);
});
