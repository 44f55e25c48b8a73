import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AppointmentDetail } from '@/api';
import { PRESS_GUARD_MS } from '@/components/usePressGuard';
import { renderComponent } from '@/testing/renderComponent';
import { buildAppointment, END } from '@/testing/responses';
import { openConversation } from '@/utils/navigation';

import { AppointmentBody } from './AppointmentBody';

jest.mock('@/components/SheetHost', () => ({ useOpenSheet: () => jest.fn() }));
jest.mock('@/utils/navigation');
jest.unmock('@/components/usePressGuard');

function createBody(overrides: Partial<AppointmentDetail>) {
  const appointment = buildAppointment({
    client: { ...buildAppointment().client, isActive: true },
    ...overrides,
  });
  return <AppointmentBody appointment={appointment} onRefresh={jest.fn()} />;
}

test.each([
  [0, 0],
  [PRESS_GUARD_MS, 1],
])(
  '%i ms after Message replaces Mark completed, a press opens %i conversations',
  (delayMs, count) => {
    jest.useFakeTimers({ now: new Date(END) });
    renderComponent(createBody({ actions: ['complete'] }), 'professional');
    act(() => jest.advanceTimersByTime(PRESS_GUARD_MS));
    screen.rerender(createBody({ status: 'completed', actions: [] }));
    act(() => jest.advanceTimersByTime(delayMs));

    fireEvent.press(screen.getByRole('button', { name: 'Message' }));

    expect(openConversation).toHaveBeenCalledTimes(count);
  },
);
