import { MINUTE_MS } from '@kilopost/domain';
import { useEffect, useReducer } from 'react';
import { useStores } from './useStores';

/** Returns the current ISO time, and renders the component again at each multiple of `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): string {
  const { clock, services } = useStores().sync;
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setTimeout(
      addTick,
      intervalMs - (Date.parse(clock.getNow()) % intervalMs),
    );
    return () => clearTimeout(timer);
  }, [clock, intervalMs, tickCount]);

  // Timers do not run while the app is suspended.
  useEffect(() => services.lifecycle.onChange(addTick), [services]);

  return clock.getNow();
}
