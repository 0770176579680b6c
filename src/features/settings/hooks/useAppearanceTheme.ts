import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import type { SystemAppearance } from '../../../shared/services/device';
import { DAY_THEME, NIGHT_THEME, type Theme } from '../../../shared/theme';
import { useStoredValue } from '../../../store/hooks/useStoredValue';
import type { SettingsStore } from '../../../store/settingsStore';

const COLOR_SCHEMES = {
  night: 'dark',
  day: 'light',
  automatic: 'unspecified',
} as const;

/** Returns the theme of the appearance setting, and applies the setting to the system's dialogs. */
export function useAppearanceTheme(
  settings: SettingsStore,
  systemAppearance: SystemAppearance,
): Theme {
  const appearance = useStoredValue(settings.appearance);
  const colorScheme = useColorScheme();

  useEffect(
    () => systemAppearance.setColorScheme(COLOR_SCHEMES[appearance]),
    [appearance, systemAppearance],
  );

  const isDay =
    appearance === 'automatic' ? colorScheme === 'light' : appearance === 'day';
  return isDay ? DAY_THEME : NIGHT_THEME;
}
