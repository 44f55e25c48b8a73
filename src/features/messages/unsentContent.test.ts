import type { MessageHistory } from '@/api/messageHistory';

import { isBlockedOrErased } from './unsentContent';

function buildHistory(closedReason: string | null, isBooked: boolean) {
  return { conversation: { closedReason, appointment: isBooked ? {} : null } } as MessageHistory;
}

test.each([
  ['not_found', true],
  ['unreachable', false],
  ['timeout', false],
  ['overloaded', false],
  ['internal_error', false],
  ['unauthenticated', false],
  ['update_required', false],
])('the error %s counts as blocked or erased: %p', (code, expected) => {
  const staleHistory = buildHistory('unavailable', true);

  expect(isBlockedOrErased({ data: staleHistory, error: { code, fields: {} } })).toBe(expected);
});

test.each([
  ['unavailable', true, true],
  ['unavailable', false, false],
  ['appointment_cancelled', true, false],
  [null, true, false],
])('closedReason=%s with isBooked=%p counts as blocked: %p', (reason, isBooked, expected) => {
  expect(isBlockedOrErased({ data: buildHistory(reason, isBooked) })).toBe(expected);
});
