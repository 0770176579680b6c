import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStores } from '../../../store/hooks/useStores';
import { ThreadStore } from '../../../store/messages/ThreadStore';

/** Returns a thread that lives as long as the screen, and is updated while the screen has the focus. */
export function useThreadStore(): ThreadStore {
  const { sync, messages } = useStores();
  const [threadStore] = useState(() => new ThreadStore(sync, messages));
  useFocusEffect(useCallback(() => threadStore.startUpdates(), [threadStore]));
  return threadStore;
}
