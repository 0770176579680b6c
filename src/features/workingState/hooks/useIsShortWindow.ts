import { useWindowDimensions } from 'react-native';

/** Below this, the current state and four full-size buttons do not fit without scrolling. */
const MIN_FULL_HEIGHT = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_HEIGHT;
}
