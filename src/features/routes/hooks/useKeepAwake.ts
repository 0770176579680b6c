import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../shared/services/ServicesContext';

/** Keeps the display on while the calling screen is in front. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return keepAwake.deactivate;
    }, [keepAwake]),
  );
}
