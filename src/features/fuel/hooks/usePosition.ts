import { SECOND_MS, type Position } from '@kilopost/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { usePermission } from '../../../shared/hooks/usePermission';
import { useStores } from '../../../store/hooks/useStores';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

interface LivePosition {
  position: Position | null;
  /** Defined while the driver could still grant the permission. */
  requestAccess: (() => void) | undefined;
}

/** Keeps the position fresh while the screen is in front. It never prompts by itself. */
export function usePosition(): LivePosition {
  const { getRecentPosition, refreshFix } = useStores().position;
  const { status, requestAccess } = usePermission('location');
  const [position, setPosition] = useState(getRecentPosition);
  const isDenied = status === 'requestable' || status === 'blocked';

  useFocusEffect(
    useCallback(() => {
      if (isDenied) {
        return undefined;
      }
      async function refreshPosition(): Promise<void> {
        await refreshFix();
        setPosition(getRecentPosition());
      }
      void refreshPosition();
      const timer = setInterval(
        () => void refreshPosition(),
        REFRESH_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [getRecentPosition, isDenied, refreshFix]),
  );

  return isDenied
    ? { position: null, requestAccess }
    : { position, requestAccess: undefined };
}
