import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnOffer, RequestSummary } from '@/api';
import { Badge, Card, Divider, PLACE_ICONS, Text } from '@/components';
import { FactRow } from '@/features/requestDetails/FactRow';
import { useFormatters } from '@/i18n';

import { OFFER_STATUS_STYLES } from './offerStatus';
import { useOfferLabels } from './useOfferLabels';
import { WithdrawRow } from './WithdrawRow';

type OwnOfferCardProps = { offer: OwnOffer; request: RequestSummary };

export function OwnOfferCard({ offer, request }: OwnOfferCardProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { formatDuration, formatPrice } = useFormatters();
  const { scheduleLabel, status, statusMessage } = useOfferLabels(offer, request);
  const { accent, icon } = OFFER_STATUS_STYLES[status];
  return (
    <Card accent={accent}>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="heading">
            {t('yourOffer')}
          </Text>
          <Text variant="title">{formatPrice(offer.priceCents)}</Text>
        </View>
        <Text color="textSecondary">{scheduleLabel}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge icon="timer-outline" label={formatDuration(offer.durationMin)} />
        <Badge
          icon={PLACE_ICONS[offer.placeType]}
          label={t(`common:places.forProfessional.${offer.placeType}`)}
        />
        {offer.isDifferentTime && (
          <Badge tone="warning" icon="clock-alert-outline" label={t('common:differentTime')} />
        )}
      </View>
      {offer.message ? <Text>{offer.message}</Text> : null}
      <Divider />
      <FactRow icon={icon} value={t(`statuses.${status}`)} detail={statusMessage} />
      {offer.actions.includes('withdraw') && (
        <View className="-mx-3 -my-2">
          <WithdrawRow offerId={offer.id} requestId={request.id} />
        </View>
      )}
    </Card>
  );
}
