import { router } from 'expo-router';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  getErrorCode,
  isApiError,
  useErrorToast,
  useWrite,
  type ApiError,
  type ClientRequest,
  type ErrorCode,
  type ReceivedOffer,
} from '@/api';
import { useAppDispatch } from '@/store';
import { toastDismissed } from '@/store/toast';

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
  openBooking: (appointmentId: string) => void;
};

export function useOfferAcceptance(
  initialOffer: ReceivedOffer,
  request: ClientRequest,
  onClose: () => void,
): OfferAcceptance {
  const { t } = useTranslation('requests');
  const showErrorToast = useErrorToast();
  const dispatch = useAppDispatch();
  const [offer, reviewOffer] = useState(initialOffer);
  const [permanentError, setPermanentError] = useState<ApiError>();
  const { query, offers } = useReceivedOffers(request.id, { refetchOnMountOrArgChange: false });
  const [sendAcceptance] = api.useAcceptOfferMutation();

  function openBooking(appointmentId: string): void {
    onClose();
    router.dismissTo(`/booked/${appointmentId}`);
  }

  const acceptance = useWrite({
    id: `acceptance:${request.id}`,
    label: t('accept.long'),
    send: async (_input: void, idempotencyKey) => {
      const appointment = await sendAcceptance({
        offerId: offer.id,
        acceptanceInput: { version: offer.version },
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      const arg = { appointmentId: appointment.id };
      dispatch(
        api.util.upsertQueryEntries([{ endpointName: 'getAppointment', arg, value: appointment }]),
      );
      return appointment.id;
    },
    onSuccess: openBooking,
    onError: (error) => {
      if (isApiError(error) && PERMANENT_ERROR_CODES.includes(error.code)) {
        return setPermanentError(error);
      }
      // The `changed` step needs the new version, whose event can be late or lost.
      if (getErrorCode(error) === 'offer_changed') void query.refetch();
      else showErrorToast(error);
    },
  });
  const isAccepting = acceptance.isRunning || acceptance.hasSucceeded;

  function getStep(): AcceptanceStep {
    if (isAccepting) return { name: 'confirm' };
    const latestStep = getAcceptanceStep(offer, request, offers);
    if (!permanentError || latestStep.name === 'booked') return latestStep;
    return { name: 'unavailable', errorCode: permanentError.code, reason: permanentError.reason };
  }

  const step = getStep();
  const isBooked = step.name === 'booked';
  // The toast of a lost response states that the outcome is unknown, which the booking disproves.
  useLayoutEffect(() => {
    if (isBooked) dispatch(toastDismissed());
  }, [dispatch, isBooked]);

  return {
    offer,
    step,
    reviewOffer,
    acceptOffer: acceptance.run,
    isAccepting,
    openBooking,
  };
}
