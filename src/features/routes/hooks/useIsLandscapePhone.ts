import { useWindowDimensions } from 'react-native';

const MAX_LANDSCAPE_PHONE_HEIGHT = 600;

export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MAX_LANDSCAPE_PHONE_HEIGHT;
}
