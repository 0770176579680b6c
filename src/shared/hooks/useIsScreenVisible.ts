import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

/** Whether the screen is covered by neither another screen nor another app. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    lifecycle.onChange,
    lifecycle.isInForeground,
  );
  return isFocused && isInForeground;
}
