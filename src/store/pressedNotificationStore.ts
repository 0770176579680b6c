import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../shared/services/Services';

const targetSchema = z.object({
  name: z.string(),
  params: z.looseObject({}).optional(),
});

/** Holds the screen of a tapped notification until the navigator, which a cold start mounts later, opens it. */
export type PressedNotificationStore = StoreApi<{
  target: z.infer<typeof targetSchema> | null;
}>;

export function createPressedNotificationStore({
  logger,
  notifications,
}: Services): PressedNotificationStore {
  const store: PressedNotificationStore = createStore(() => ({ target: null }));
  notifications.onPress(payload => {
    try {
      store.setState({ target: targetSchema.parse(JSON.parse(payload)) });
    } catch (error) {
      logger.warn(`Ignored the notification payload "${payload}"`, error);
    }
  });
  return store;
}
