import { useColorScheme } from 'react-native';
import { DAY_THEME, NIGHT_THEME, type Theme } from '../../../shared/theme';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import type { SettingsStore } from '../../../store/settingsStore';

export function useAppearanceTheme(settings: SettingsStore): Theme {
  const appearance = useStoredValue(settings.appearance);
  const colorScheme = useColorScheme();
  const isDay =
    appearance === 'automatic' ? colorScheme === 'light' : appearance === 'day';
  return isDay ? DAY_THEME : NIGHT_THEME;
}
