import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useColumn } from './useColumn';

afterEach(() => jest.restoreAllMocks());

test.each([
  [390, { width: 390, inset: 0 }],
  [1000, { width: 560, inset: 220 }],
])('a window of width %i has the column %j', (width, expectedColumn) => {
  const window = Dimensions.get('window');
  jest.spyOn(Dimensions, 'get').mockReturnValue({ ...window, width });

  expect(renderHook(useColumn).result.current).toEqual(expectedColumn);
});
