import {
  CommonActions,
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ScreenParams } from '../shared/types/navigation';
import { useStores } from '../store/hooks/useStores';

interface ContainerProps {
  ref: NavigationContainerRefWithCurrent<ScreenParams>;
  onReady: () => void;
}

/** Opens the screen of a tapped notification as soon as it exists. Returns the props for the `NavigationContainer`. */
export function useNotificationTarget(isSignedIn: boolean): ContainerProps {
  const { pressedNotification } = useStores().announcer;
  const { target } = useStore(pressedNotification);
  const ref = useNavigationContainerRef<ScreenParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (target && isReady && isSignedIn) {
      pressedNotification.setState({ target: null });
      ref.dispatch(CommonActions.navigate(target.name, target.params));
    }
  }, [isReady, isSignedIn, pressedNotification, ref, target]);

  return { ref, onReady: () => setIsReady(true) };
}
