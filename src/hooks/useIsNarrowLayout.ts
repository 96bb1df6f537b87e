import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_WIDTH_DP = 300;

/** Whether the window's width, divided by the system font scale, is under `minWidthDp`. */
export function useIsNarrowLayout(minWidthDp: number = DEFAULT_MIN_WIDTH_DP): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidthDp;
}
