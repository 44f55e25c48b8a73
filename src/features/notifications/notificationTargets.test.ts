import { getNotificationTarget } from './notificationTargets';

test.each([
  ['client', { kind: 'new_offer', requestId: 'r' }, '/requests/r'],
  ['professional', { kind: 'new_request', requestId: 'r' }, '/nearby/r'],
  ['client', { kind: 'appointment_reminder', appointmentId: 'a' }, '/appointments/a'],
  ['professional', { kind: 'new_review', professionalId: 'p' }, '/professionals/p/reviews'],
  ['professional', { kind: 'verification_rejected' }, '/profile'],
  ['client', { kind: 'report_resolved', requestId: null }, undefined],
] as const)('for a %s, %j opens %s', (role, link, expectedPath) => {
  expect(getNotificationTarget(link, role)?.path).toBe(expectedPath);
});
