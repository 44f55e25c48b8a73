import type { ClientRequest, ReceivedOffer } from '@/api';

import { getAcceptanceStep } from './acceptanceStep';

const offer = { id: 'a', version: 1, status: 'pending', actions: ['accept'] } as ReceivedOffer;
const request = { status: 'open', booking: null } as ClientRequest;

test('an unchanged offer can be confirmed', () => {
  expect(getAcceptanceStep(offer, request, [offer])).toEqual({ name: 'confirm' });
});

test('a newer version needs a review', () => {
  const currentOffer = { ...offer, version: 2 };

  expect(getAcceptanceStep(offer, request, [currentOffer])).toEqual({
    name: 'changed',
    currentOffer,
  });
});

test('an accepted offer leads to its appointment', () => {
  const bookedRequest = { status: 'booked', booking: { appointmentId: 'x' } } as ClientRequest;

  const step = getAcceptanceStep(offer, bookedRequest, [{ ...offer, status: 'accepted' }]);

  expect(step).toEqual({ name: 'booked', appointmentId: 'x' });
});

test.each<[string, ClientRequest['status'], ReceivedOffer[], string]>([
  ['a withdrawn offer', 'open', [], 'offer_unavailable'],
  ['a passed start', 'open', [{ ...offer, actions: [] }], 'offer_start_passed'],
  ['a cancelled request', 'cancelled', [offer], 'request_closed'],
  ['another accepted offer', 'open', [{ ...offer, id: 'b', status: 'accepted' }], 'request_closed'],
])('%s is unavailable', (_name, status, offers, errorCode) => {
  const step = getAcceptanceStep(offer, { ...request, status }, offers);

  expect(step).toEqual({ name: 'unavailable', errorCode });
});

test('an expired request is unavailable with the reason', () => {
  const step = getAcceptanceStep(offer, { ...request, status: 'expired' }, [offer]);

  expect(step).toEqual({ name: 'unavailable', errorCode: 'request_closed', reason: 'expired' });
});
