import { router } from 'expo-router';
import { useState } from 'react';

import {
  api,
  getErrorCode,
  useAction,
  type ClientRequest,
  type ErrorCode,
  type ReceivedOffer,
} from '@/api';
import { useAppDispatch } from '@/store';

import { getAcceptanceStep, type AcceptanceStep } from './acceptanceStep';
import { useReceivedOffers } from './useReceivedOffers';

/** Errors that a retry would return again. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'request_closed',
  'offer_unavailable',
  'offer_start_passed',
  'professional_unavailable',
  'not_found',
];

type OfferAcceptance = {
  /** The version that `acceptOffer` sends. Only `reviewOffer` replaces it, never a refetch. */
  offer: ReceivedOffer;
  step: AcceptanceStep;
  reviewOffer: (offer: ReceivedOffer) => void;
  acceptOffer: () => Promise<void>;
  isAccepting: boolean;
};

export function useOfferAcceptance(
  initialOffer: ReceivedOffer,
  request: ClientRequest,
  onAccepted: () => void,
): OfferAcceptance {
  const dispatch = useAppDispatch();
  const [offer, reviewOffer] = useState(initialOffer);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const { query, offers } = useReceivedOffers(request.id, { refetchOnMountOrArgChange: false });
  const [sendAcceptance] = api.useAcceptOfferMutation();

  const [acceptOffer, isAccepting] = useAction(async () => {
    const acceptanceInput = { version: offer.version };
    const { data: appointment, error } = await sendAcceptance({
      offerId: offer.id,
      acceptanceInput,
    });
    const code = getErrorCode(error);
    if (appointment) {
      const arg = { appointmentId: appointment.id };
      dispatch(
        api.util.upsertQueryEntries([{ endpointName: 'getAppointment', arg, value: appointment }]),
      );
      onAccepted();
      router.dismissTo(`/booked/${appointment.id}`);
    } else if (code === 'offer_changed') {
      await query.refetch().unwrap();
    } else if (code && PERMANENT_ERROR_CODES.includes(code)) {
      setErrorCode(code);
    } else {
      throw error;
    }
  });

  function getStep(): AcceptanceStep {
    if (isAccepting) return { name: 'confirm' };
    const step = getAcceptanceStep(offer, request, offers);
    return errorCode && step.name !== 'booked' ? { name: 'unavailable', errorCode } : step;
  }

  return { offer, step: getStep(), reviewOffer, acceptOffer, isAccepting };
}
