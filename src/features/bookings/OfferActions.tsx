import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { IconButton, OverflowMenu, useHasLargeText } from '@/components';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { openConversation } from '@/utils/navigation';

import { AcceptButton } from './AcceptButton';
import { OfferStatusBadge, type OfferStatusProps } from './OfferBadges';
import { openProfile } from './openProfile';
import { PortfolioStrip } from './PortfolioStrip';

function OfferIconButtons({ offer }: { offer: ReceivedOffer }): ReactElement {
  const { t } = useTranslation(['requests', 'messages']);
  const openReportSheet = useOpenReportSheet();
  const { id, requestId, professionalId, professional } = offer;
  return (
    <>
      <OverflowMenu
        variant="plain"
        items={[
          {
            icon: 'account-outline',
            label: t('offer.viewProfile'),
            onPress: () => openProfile(offer),
          },
          {
            icon: 'flag-outline',
            label: t('offer.report'),
            onPress: () => openReportSheet('offer', id),
          },
        ]}
      />
      {offer.status === 'pending' && (
        <IconButton
          variant="plain"
          icon="message-text-outline"
          accessibilityLabel={`${t('messages:actions.message')}: ${professional.displayName}`}
          onPress={() => openConversation({ requestId, professionalId })}
        />
      )}
    </>
  );
}

export type OfferActionsProps = OfferStatusProps & {
  /** Gives the Accept button the primary variant, which only one card of a list has. */
  isPrimary: boolean;
  onAccept: (offer: ReceivedOffer) => void;
};

/** The last row of an offer's card: photos and Accept, or the status if it cannot be accepted. */
export function OfferActions({
  offer,
  isBookingCancelled,
  isPrimary,
  onAccept,
}: OfferActionsProps): ReactElement {
  const hasLargeText = useHasLargeText();
  if (!offer.actions.includes('accept')) {
    return (
      <View className="-my-2 -mr-1 flex-row items-center">
        <View className="flex-1 items-start">
          <OfferStatusBadge offer={offer} isBookingCancelled={isBookingCancelled} />
        </View>
        <OfferIconButtons offer={offer} />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-y-2">
      {/* Clips the photos that wrap, so that every card has its buttons in the same position. */}
      <View className="h-11 flex-1 overflow-hidden">
        <PortfolioStrip photos={offer.portfolioPreview} />
      </View>
      <OfferIconButtons offer={offer} />
      <AcceptButton
        offer={offer}
        variant={isPrimary ? 'primary' : 'tonal'}
        onAccept={onAccept}
        className={hasLargeText ? 'w-full' : 'min-w-24'}
      />
    </View>
  );
}
