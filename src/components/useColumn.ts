import { useWindowDimensions } from 'react-native';

import { MAX_COLUMN_WIDTH } from '@/theme';

/** Returns the width of the centred content column, and the `inset` on each side of it. */
export function useColumn(): { width: number; inset: number } {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, MAX_COLUMN_WIDTH);
  return { width, inset: (windowWidth - width) / 2 };
}
