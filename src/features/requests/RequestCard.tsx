import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Booking, ClientRequest } from '@/api';
import {
  Avatar,
  Badge,
  Button,
  Card,
  CardButton,
  Icon,
  RowBody,
  ServiceThumbnail,
  Text,
} from '@/components';
import { useFormatters } from '@/i18n';
import { useNow } from '@/utils/useNow';

import { RequestSchedule } from './RequestSchedule';
import { getDisplayStatus, STATUS_STYLES } from './requestStatus';
import { useOpenRequestForm } from './useOpenRequestForm';

const AVATAR_SIZE = 28;

function OffersRow({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['common', 'requests']);
  const { formatPrice } = useFormatters();
  const { bidders, offerCount, lowestPriceCents } = request;
  return (
    <View className="min-h-7 flex-row items-center gap-2">
      {lowestPriceCents === null ? (
        <>
          <Icon name="tag-outline" size={18} color="textSecondary" />
          <Text color="textSecondary" className="flex-1">
            {offerCount === 0
              ? t('noOffersYet')
              : t('requests:noAcceptableOffers', { count: offerCount })}
          </Text>
        </>
      ) : (
        <>
          <View className="flex-row pl-1.5">
            {bidders.map(({ displayName, avatar }, index) => (
              <View key={index} className="-ml-1.5">
                <Avatar name={displayName} image={avatar} size={AVATAR_SIZE} shape="circle" />
              </View>
            ))}
          </View>
          <Text color="textSecondary" className="flex-1">
            <Text variant="label">{t('offerCount', { count: offerCount })}</Text>{' '}
            {t('requests:fromPrice', { count: offerCount, price: formatPrice(lowestPriceCents) })}
          </Text>
        </>
      )}
      <Icon name="chevron-right" />
    </View>
  );
}

function BookingRow({ booking }: { booking: Booking }): ReactElement {
  const { formatPrice } = useFormatters();
  const { displayName, avatar } = booking.professional;
  return (
    <View className="flex-row items-center gap-2">
      <Avatar name={displayName} image={avatar} size={AVATAR_SIZE} shape="circle" />
      <View className="flex-1 flex-row gap-1">
        <Text variant="label" numberOfLines={1} className="shrink">
          {displayName}
        </Text>
        <Text color="textSecondary" className="shrink-0">
          · {formatPrice(booking.priceCents)}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </View>
  );
}

export const RequestCard = memo(function RequestCard({ request }: { request: ClientRequest }) {
  const { t } = useTranslation(['common', 'requests']);
  const openRequestForm = useOpenRequestForm();
  const status = getDisplayStatus(request, useNow());
  const { accent, tone, icon } = STATUS_STYLES[status];
  return (
    <Card accent={accent} testID="request-card">
      <CardButton onPress={() => router.push(`/requests/${request.id}`)}>
        <View className="flex-row flex-wrap items-center gap-3">
          <ServiceThumbnail serviceType={request.serviceType} photo={request.photos[0]} />
          <RowBody>
            <Text variant="heading">{t(`services.${request.serviceType}`)}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {request.locality}
            </Text>
          </RowBody>
          <Badge label={t(`requests:statuses.${status}`)} tone={tone} icon={icon} />
        </View>
        <RequestSchedule request={request} />
        {status === 'open' && <OffersRow request={request} />}
        {request.booking?.isCancelled === false && <BookingRow booking={request.booking} />}
      </CardButton>
      {status !== 'booked' && request.actions.includes('duplicate') && (
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('postAgain')}
          onPress={() => openRequestForm(request.id)}
          className="-my-2 -ml-2 self-start"
        />
      )}
    </Card>
  );
});
