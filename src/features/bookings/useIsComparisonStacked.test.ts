import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsComparisonStacked } from './useIsComparisonStacked';

test.each([
  [3, 360, 1.1, false],
  [3, 360, 1.2, true],
  [3, 430, 1.3, false],
  [2, 360, 1.3, false],
  [2, 1024, 2, true],
])('%i offers in %i px at font scale %d are stacked: %s', (count, width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

  const { result } = renderHook(() => useIsComparisonStacked(count));

  expect(result.current).toBe(expected);
});
