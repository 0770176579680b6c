import { MINUTE_MS, type Position } from '@kilopost/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PositionFix } from '../shared/services/device';
import type { Unsubscribe } from '../shared/utils/emitter';
import type { SyncEngine } from '../sync/SyncEngine';

const REFRESH_INTERVAL_MS = MINUTE_MS;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export interface PositionStore {
  /** Changes with each fix. Read it through `getRecentPosition`. */
  fixStore: StoreApi<{ lastFix: PositionFix | null }>;
  /** Returns a fix of the last two minutes. It never waits for GPS. */
  getRecentPosition: () => Position | null;
  /** Takes a fix now. It never prompts. */
  refreshFix: () => Promise<void>;
  /** Shows the permission prompt if it is still possible, then takes a fix. It never rejects. */
  requestAccess: () => Promise<void>;
  /** Keeps a fix at hand while a driver has the app in front. */
  startTracking: () => Unsubscribe;
}

export function createPositionStore({
  services,
  sessions,
}: SyncEngine): PositionStore {
  const { lifecycle, location, logger, permissions } = services;
  const fixStore: PositionStore['fixStore'] = createStore(() => ({
    lastFix: null,
  }));

  async function refreshFix(): Promise<void> {
    if (sessions.getActiveDriverId() && lifecycle.isInForeground()) {
      const lastFix = await location.getFix(REFRESH_INTERVAL_MS / 2);
      if (lastFix) {
        fixStore.setState({ lastFix });
      }
    }
  }

  return {
    fixStore,
    refreshFix,

    getRecentPosition() {
      const { lastFix } = fixStore.getState();
      if (!lastFix || Date.now() - lastFix.timestamp > MAX_FIX_AGE_MS) {
        return null;
      }
      return { lat: lastFix.lat, lon: lastFix.lon };
    },

    async requestAccess() {
      try {
        await permissions.request('location');
        await refreshFix();
      } catch (error) {
        logger.warn('Could not request the location permission', error);
      }
    },

    startTracking() {
      const timer = setInterval(() => void refreshFix(), REFRESH_INTERVAL_MS);
      const subscriptions = [
        lifecycle.onChange(() => void refreshFix()),
        sessions.onCrewChange(() => void refreshFix()),
      ];
      void refreshFix();
      return () => {
        clearInterval(timer);
        subscriptions.forEach(unsubscribe => unsubscribe());
      };
    },
  };
}
