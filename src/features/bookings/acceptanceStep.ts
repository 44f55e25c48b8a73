import type { ApiError, ClientRequest, ErrorCode, ReceivedOffer } from '@/api';

export type AcceptanceStep =
  | { name: 'confirm' }
  | { name: 'changed'; currentOffer: ReceivedOffer }
  | { name: 'booked'; appointmentId: string }
  | { name: 'unavailable'; errorCode: ErrorCode; reason?: ApiError['reason'] };

/** Compares `reviewedOffer`, the version that the client has seen, with the server's latest data. */
export function getAcceptanceStep(
  reviewedOffer: ReceivedOffer,
  request: ClientRequest,
  offers: ReceivedOffer[],
): AcceptanceStep {
  const currentOffer = offers.find(({ id }) => id === reviewedOffer.id);
  if (currentOffer?.status === 'accepted') {
    // `request` and `offers` are refetched separately, so `booking` can arrive later.
    const appointmentId = request.booking?.appointmentId;
    return appointmentId ? { name: 'booked', appointmentId } : { name: 'confirm' };
  }
  if (request.status === 'expired') {
    return { name: 'unavailable', errorCode: 'request_closed', reason: 'expired' };
  }
  if (request.status !== 'open' || offers.some(({ status }) => status === 'accepted')) {
    return { name: 'unavailable', errorCode: 'request_closed' };
  }
  if (currentOffer?.status !== 'pending') {
    return { name: 'unavailable', errorCode: 'offer_unavailable' };
  }
  if (!currentOffer.actions.includes('accept')) {
    return { name: 'unavailable', errorCode: 'offer_start_passed' };
  }
  return currentOffer.version > reviewedOffer.version
    ? { name: 'changed', currentOffer }
    : { name: 'confirm' };
}
