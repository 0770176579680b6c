import { useSyncExternalStore } from 'react';
import { useServices } from '../services/ServicesContext';

export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.onChange, connectivity.isConnected);
}
