import { AppState } from 'react-native';
import type { Lifecycle } from '../shared/services/device';

export const lifecycle: Lifecycle = {
  isInForeground: () => AppState.currentState === 'active',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
