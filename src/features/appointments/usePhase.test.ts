import { act, renderHook } from '@testing-library/react-native';

import { buildAppointment, END } from '@/testing/responses';
import { synchronizeClock } from '@/utils/clock';
import { useNow } from '@/utils/useNow';

import { usePhase } from './usePhase';

const PHONE_LEAD_MS = 100_000;

const mockDispatch = jest.fn();
jest.mock('@/store', () => ({ useAppDispatch: () => mockDispatch }));

afterEach(() => jest.useRealTimers());

test.each([
  [PHONE_LEAD_MS - 1000, 0],
  [PHONE_LEAD_MS, 1],
])(
  '%i ms after the end by a phone that is 100 s ahead, there are %i refetches',
  (elapsedMs, expectedCount) => {
    jest.useFakeTimers({ now: new Date(END) });
    synchronizeClock(new Date(Date.parse(END) - PHONE_LEAD_MS).toUTCString());
    renderHook(() => usePhase(buildAppointment(), useNow()));

    for (let timeMs = 0; timeMs < elapsedMs; timeMs += 1000) {
      act(() => jest.advanceTimersByTime(1000));
    }

    expect(mockDispatch).toHaveBeenCalledTimes(expectedCount);
  },
);
