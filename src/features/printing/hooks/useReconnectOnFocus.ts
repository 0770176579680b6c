import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../../../store/hooks/useStores';

/** Checks Bluetooth and the printer each time the screen opens. */
export function useReconnectOnFocus(): void {
  const { printerConnection } = useStores();
  useFocusEffect(
    useCallback(
      () => void printerConnection.restoreConnection(),
      [printerConnection],
    ),
  );
}
