import { useWindowDimensions } from 'react-native';

const MAX_LANDSCAPE_PHONE_HEIGHT = 520;

/** Whether the window is so low and wide that stacked bars must share one row. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_LANDSCAPE_PHONE_HEIGHT && width > height;
}
