import { Appearance } from 'react-native';
import type { SystemAppearance } from '../shared/services/device';

export const systemAppearance: SystemAppearance = {
  setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme),
};
