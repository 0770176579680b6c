import { groupMessageDays, type MessageDay } from '@kilopost/domain';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsConnected } from '../../../shared/hooks/useIsConnected';
import { useServices } from '../../../shared/services/ServicesContext';
import { useStores } from '../../../store/hooks/useStores';
import type { ThreadStore } from '../../../store/messages/ThreadStore';

interface MessageDays {
  /** Newest first. */
  days: MessageDay[];
  /** True when the thread has earlier days that cannot be fetched. */
  isIncomplete: boolean;
}

/** Returns the days of the loaded messages at once, and every day once the backend has answered. */
export function useMessageDays(threadStore: ThreadStore): MessageDays {
  const { messages } = useStores();
  const { logger } = useServices();
  const { timeZone } = useFormatter();
  const isConnected = useIsConnected();
  const thread = useStore(threadStore.store, state => state.thread);
  const [fetchedDays, setFetchedDays] = useState<MessageDay[]>();
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    if (isConnected) {
      messages.fetchDays(timeZone).then(setFetchedDays, (error: unknown) => {
        logger.warn('Could not fetch the message days', error);
        setHasError(true);
      });
    }
  }, [isConnected, logger, messages, timeZone]);

  const days = useMemo(() => {
    const loadedDays = groupMessageDays(thread.messages, timeZone);
    const daysByDate = new Map(
      [...loadedDays, ...(fetchedDays ?? [])].map(entry => [entry.day, entry]),
    );
    return Array.from(daysByDate.values()).sort((a, b) =>
      a.day < b.day ? 1 : -1,
    );
  }, [fetchedDays, thread, timeZone]);

  const isUnavailable = !fetchedDays && (hasError || !isConnected);
  return { days, isIncomplete: isUnavailable && thread.before !== null };
}
