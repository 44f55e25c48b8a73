import { useWindowDimensions } from 'react-native';

export const LARGE_FONT_SCALE = 1.3;

/** Whether the system's font scale is large enough that layouts need fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
