import { Linking } from 'react-native';
import type { LinkOpener } from '../shared/services/device';

export const links: LinkOpener = {
  // openURL rejects when no installed app handles the URL.
  openUrl: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
