import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentDetail, RequestSummary } from '@/api';
import { Card, Divider, PhotoStrip, Text, useHasLargeText } from '@/components';
import { HairBadges } from '@/features/requestDetails/HairBadges';
import { useFormatters } from '@/i18n';

import { usePartyRole } from './usePartyRole';

function RequestSection({ request }: { request: RequestSummary }): ReactElement | null {
  const { t } = useTranslation('appointments');
  const role = usePartyRole();
  const { description, photos, hairLength, hairTexture, colorHistory } = request;
  if (!(description || photos.length > 0 || hairLength || hairTexture || colorHistory)) return null;
  return (
    <>
      <Divider />
      <View className="gap-2">
        <Text role="heading" variant="label">
          {t(`agreement.request.${role}`)}
        </Text>
        {description !== '' && <Text color="textSecondary">{description}</Text>}
        {photos.length > 0 && <PhotoStrip photos={photos} />}
        <HairBadges request={request} />
      </View>
    </>
  );
}

/** The price and the offer's message, then the request that they answered. */
export function AgreementCard({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatPrice } = useFormatters();
  const role = usePartyRole();
  const { priceCents, message, request } = appointment;
  const isStacked = useHasLargeText();
  const isCancelled = appointment.status === 'cancelled';
  return (
    <Card className="gap-2.5 px-4 py-3">
      <View className={isStacked ? '' : 'flex-row items-center gap-3'}>
        <View className={isStacked ? '' : 'flex-1'}>
          <Text role="heading" variant="heading">
            {t('agreement.title')}
          </Text>
          {!isCancelled && <Text color="textSecondary">{t(`agreement.payment.${role}`)}</Text>}
        </View>
        <Text
          variant="title"
          color={isCancelled ? 'textSecondary' : 'text'}
          className={isCancelled ? 'line-through' : ''}
        >
          {formatPrice(priceCents)}
        </Text>
      </View>
      {message && <Text variant="bodyLarge">{t('quote', { text: message })}</Text>}
      {appointment.isMessageHidden && (
        <Text color="textSecondary">{t('agreement.hiddenMessage')}</Text>
      )}
      {request && <RequestSection request={request} />}
    </Card>
  );
}
