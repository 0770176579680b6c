import { useWindowDimensions } from 'react-native';
import { SIZE } from '../theme';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= SIZE.wideWindow;
}
