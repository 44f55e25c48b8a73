import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest, ReceivedOffer } from '@/api';
import { IconButton, ScreenFooter, Text, useHasLargeText, useTimeZoneLabel } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';
import { useFormatters } from '@/i18n';
import { openConversation } from '@/utils/navigation';
import { capitalize } from '@/utils/text';

import { AcceptButton } from './AcceptButton';
import { AcceptOfferDialog } from './AcceptOfferDialog';
import { OfferStatusBadge } from './OfferBadges';
import { useReceivedOffers } from './useReceivedOffers';

type OfferSummaryProps = { offer: ReceivedOffer; request: ClientRequest };

function OfferSummary({ offer, request }: OfferSummaryProps): ReactElement {
  const { formatDuration, formatInstant, formatPrice } = useFormatters();
  const timeZoneLabel = useTimeZoneLabel(request.country, request.date);
  const hasLargeText = useHasLargeText();
  return (
    <View className={hasLargeText ? 'w-full' : 'flex-1'}>
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant="title">{formatPrice(offer.priceCents)}</Text>
        <Text variant="caption" color="textSecondary">
          {formatDuration(offer.durationMin)}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {capitalize(formatInstant(offer.proposedStart, request.country))}
        {timeZoneLabel && ` (${timeZoneLabel})`}
      </Text>
    </View>
  );
}

type OfferFooterProps = { requestId: string; professionalId: string };

/** The professional's latest offer and its Accept button, from the request screen's cache entries. */
export function OfferFooter({ requestId, professionalId }: OfferFooterProps): ReactElement | null {
  const { t } = useTranslation(['errors', 'messages']);
  const request = useClientRequest(requestId, { refetchOnMountOrArgChange: false }).currentData;
  const { query, offers } = useReceivedOffers(requestId, { refetchOnMountOrArgChange: false });
  const [offerToAccept, setOfferToAccept] = useState<ReceivedOffer | null>(null);
  const hasLargeText = useHasLargeText();
  const offer = offers.filter((item) => item.professionalId === professionalId).at(-1);
  if (!request || !query.currentData) return null;
  return (
    <ScreenFooter>
      {offer ? (
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2">
          <OfferSummary offer={offer} request={request} />
          <IconButton
            icon="message-text-outline"
            accessibilityLabel={t('messages:actions.message')}
            onPress={() => openConversation({ requestId, professionalId })}
          />
          {offer.actions.includes('accept') ? (
            <AcceptButton
              size="large"
              offer={offer}
              onAccept={setOfferToAccept}
              className={hasLargeText ? 'flex-1' : 'w-[40%]'}
            />
          ) : (
            <OfferStatusBadge offer={offer} isBookingCancelled={request.booking?.isCancelled} />
          )}
        </View>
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
