import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useOnlineGuard,
  type ConversationAppointment,
  type ConversationDetail,
  type ConversationOffer,
} from '@/api';
import { Button, CompactText, Text, useColumn } from '@/components';
import { usePlaceLabel } from '@/features/appointments/usePlaceLabel';
import { useOpenOfferForm } from '@/features/offers/useOpenOfferForm';
import { useFormatters } from '@/i18n';
import { SCREEN_GUTTER } from '@/theme';
import { TIME_ZONES } from '@/utils/time';

import { OfferReview } from './OfferReview';

type BarProps = {
  title: string;
  titleNote?: string;
  details: string;
  isHighlighted?: boolean;
  children: ReactNode;
};

function Bar({ title, titleNote, details, isHighlighted, children }: BarProps): ReactElement {
  const { inset } = useColumn();
  const background = isHighlighted ? 'bg-primary-container' : 'border-b border-outline bg-surface';
  return (
    <View
      className={`flex-row items-center gap-3 py-2 ${background}`}
      style={{ marginHorizontal: -inset, paddingHorizontal: inset + SCREEN_GUTTER }}
    >
      <CompactText>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant={isHighlighted ? 'title' : 'subheading'}>{title}</Text>
            {titleNote && (
              <Text variant="caption" color="textSecondary">
                {titleNote}
              </Text>
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
        {children}
      </CompactText>
    </View>
  );
}

type ConversationProps = { conversation: ConversationDetail };

function AppointmentBar({
  conversation,
  appointment,
}: ConversationProps & { appointment: ConversationAppointment }): ReactElement {
  const { t } = useTranslation('messages');
  const { formatInstant, formatPrice } = useFormatters();
  const price = formatPrice(appointment.priceCents);
  const place = usePlaceLabel(appointment.placeType);
  return (
    <Bar
      title={formatInstant(appointment.start, conversation.country)}
      details={[t(`bar.statuses.${appointment.status}`), price, place].join(' · ')}
    >
      <Button
        variant="tonal"
        size="small"
        label={t('bar.details')}
        onPress={() => router.navigate(`/appointments/${appointment.id}`)}
      />
    </Bar>
  );
}

type OfferBarProps = ConversationProps & {
  offer: ConversationOffer;
  isLoadingReview: boolean;
  onReview: () => void;
};

function OfferBar({ conversation, offer, isLoadingReview, onReview }: OfferBarProps): ReactElement {
  const { t } = useTranslation(['messages', 'requests']);
  const { formatDuration, formatPrice, formatTime } = useFormatters();
  const guardOnline = useOnlineGuard();
  const openOfferForm = useOpenOfferForm(conversation.requestId);
  const { actions, country } = conversation;
  const terms = [
    formatTime(offer.proposedStart, TIME_ZONES[country]),
    formatDuration(offer.durationMin),
    usePlaceLabel(offer.placeType),
  ];
  const canEdit = actions.includes('edit_offer');
  const canAccept = actions.includes('accept_offer');
  const previousPrice = offer.previousPriceCents && formatPrice(offer.previousPriceCents);
  return (
    <Bar
      isHighlighted
      title={formatPrice(offer.priceCents)}
      titleNote={previousPrice ? t('bar.previousPrice', { price: previousPrice }) : undefined}
      details={canEdit || canAccept ? terms.join(' · ') : t('bar.startPassed')}
    >
      {canEdit && (
        <Button
          variant="secondary"
          size="small"
          label={t('bar.editOffer')}
          onPress={openOfferForm}
        />
      )}
      {canAccept && (
        <Button
          size="small"
          label={t('bar.reviewOffer')}
          isLoading={isLoadingReview}
          onPress={() => guardOnline(t('requests:offline.accept'), onReview)}
        />
      )}
    </Bar>
  );
}

/** The current offer or appointment, with its action. */
export function ConversationBar({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation('messages');
  const { requestId, offer, appointment, actions } = conversation;
  const openOfferForm = useOpenOfferForm(requestId);
  // Kept here, because the confirmation outlasts the offer that it books.
  const [reviewedOfferId, setReviewedOfferId] = useState<string>();
  const [isLoadingReview, setIsLoadingReview] = useState(false);
  return (
    <>
      {appointment && <AppointmentBar conversation={conversation} appointment={appointment} />}
      {offer && (
        <OfferBar
          conversation={conversation}
          offer={offer}
          isLoadingReview={isLoadingReview}
          onReview={() => setReviewedOfferId(offer.id)}
        />
      )}
      {actions.includes('offer') && (
        <Bar title={t('bar.noOffer')} details={t('bar.noOfferHint')}>
          <Button size="small" label={t('bar.makeOffer')} onPress={openOfferForm} />
        </Bar>
      )}
      {reviewedOfferId && (
        <OfferReview
          requestId={requestId}
          offerId={reviewedOfferId}
          onLoadingChange={setIsLoadingReview}
          onClose={() => setReviewedOfferId(undefined)}
        />
      )}
    </>
  );
}
