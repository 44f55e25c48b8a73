import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { ScreenFooter, Text, useTimeZoneLabel } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';
import { useFormatters } from '@/i18n';
import { TIME_ZONES } from '@/utils/time';

import { AcceptButton } from './AcceptButton';
import { AcceptOfferDialog } from './AcceptOfferDialog';
import { OfferStatusBadge } from './OfferBadges';
import { useReceivedOffers } from './useReceivedOffers';

type OfferSummaryProps = { offer: ReceivedOffer; request: ClientRequest };

function OfferSummary({ offer, request }: OfferSummaryProps): ReactElement {
  const { formatDuration, formatPrice, formatTime, formatWeekday } = useFormatters();
  const timeZoneLabel = useTimeZoneLabel(request.country, request.date);
  const time = formatTime(offer.proposedStart, TIME_ZONES[request.country]);
  return (
    <View className="flex-1">
      <Text variant="title">{formatPrice(offer.priceCents)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatWeekday(request.date)} {time}
        {timeZoneLabel && ` (${timeZoneLabel})`} · {formatDuration(offer.durationMin)}
      </Text>
    </View>
  );
}

type OfferFooterProps = { requestId: string; offerId: string };

/** One offer and its Accept button, from the data that the request's screen has loaded. */
export function OfferFooter({ requestId, offerId }: OfferFooterProps): ReactElement | null {
  const { t } = useTranslation('errors');
  const request = useClientRequest(requestId, { refetchOnMountOrArgChange: false }).currentData;
  const { query, offers } = useReceivedOffers(requestId, { refetchOnMountOrArgChange: false });
  const [offerToAccept, setOfferToAccept] = useState<ReceivedOffer | null>(null);
  const offer = offers.find(({ id }) => id === offerId);
  if (!request || !query.currentData) return null;
  return (
    <ScreenFooter>
      {offer ? (
        <>
          <OfferSummary offer={offer} request={request} />
          {offer.actions.includes('accept') ? (
            <AcceptButton
              size="large"
              offer={offer}
              onAccept={setOfferToAccept}
              className="w-[55%]"
            />
          ) : (
            <OfferStatusBadge offer={offer} />
          )}
        </>
      ) : (
        <Text color="textSecondary" className="flex-1 py-2 text-center">
          {t('codes.offer_unavailable')}
        </Text>
      )}
      {offerToAccept && (
        <AcceptOfferDialog
          initialOffer={offerToAccept}
          request={request}
          onClose={() => setOfferToAccept(null)}
        />
      )}
    </ScreenFooter>
  );
}
