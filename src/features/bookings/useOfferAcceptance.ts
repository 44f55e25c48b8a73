import { router } from 'expo-router';
import { useState } from 'react';

import { api, getErrorCode, useAction, type ErrorCode, type ReceivedOffer } from '@/api';
import { useAppDispatch } from '@/store';

import { useReceivedOffers } from './useReceivedOffers';

/** Refusals that another attempt cannot overcome. */
const FINAL_REFUSAL_CODES: ErrorCode[] = [
  'request_closed',
  'offer_unavailable',
  'offer_start_passed',
  'professional_unavailable',
  'not_found',
];

type AcceptanceState = {
  /** The version on display. Only a refusal replaces it, never a live update. */
  offer: ReceivedOffer;
  /** The version that the server refused as outdated. */
  outdatedOffer?: ReceivedOffer;
  refusalCode?: ErrorCode;
};

type OfferAcceptance = AcceptanceState & { acceptOffer: () => Promise<void>; isAccepting: boolean };

export function useOfferAcceptance(
  initialOffer: ReceivedOffer,
  onAccepted: () => void,
): OfferAcceptance {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<AcceptanceState>({ offer: initialOffer });
  const { offer } = state;
  const { query } = useReceivedOffers(offer.requestId, { refetchOnMountOrArgChange: false });
  const [sendAcceptance] = api.useAcceptOfferMutation();

  async function showCurrentVersion(): Promise<void> {
    const { pages } = await query.refetch().unwrap();
    const currentOffer = pages.flatMap((page) => page.items).find(({ id }) => id === offer.id);
    setState(
      currentOffer
        ? { offer: currentOffer, outdatedOffer: offer }
        : { offer, refusalCode: 'offer_unavailable' },
    );
  }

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
      await showCurrentVersion();
    } else if (code && FINAL_REFUSAL_CODES.includes(code)) {
      setState({ offer, refusalCode: code });
    } else {
      throw error;
    }
  });

  return { ...state, acceptOffer, isAccepting };
}
