import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemContent, OpenReport, ReportTargetType } from '@/api';
import { Badge, Icon, PhotoStrip, SERVICE_ICONS, Text, type IconName } from '@/components';
import { useFormatters } from '@/i18n';

import { CardHeading } from './CardHeading';

const TARGET_ICONS: Record<ReportTargetType, IconName> = {
  request: 'clipboard-text-outline',
  offer: 'tag-outline',
  portfolio: 'image-outline',
  review: 'star-outline',
  reply: 'reply-outline',
  message: 'message-text-outline',
  person: 'account-outline',
  appointment: 'calendar-outline',
};

function ContentTile({ content }: { content: ItemContent }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { text, images, serviceType, priceCents, stars } = content;
  return (
    <View className="gap-2 rounded-tile border border-outline p-2.5">
      {Boolean(serviceType ?? priceCents ?? stars) && (
        <View className="flex-row flex-wrap gap-1.5">
          {serviceType && (
            <Badge icon={SERVICE_ICONS[serviceType]} label={t(`services.${serviceType}`)} />
          )}
          {priceCents !== null && <Badge label={formatPrice(priceCents)} />}
          {stars !== null && <Badge icon="star" label={t('ratingOutOfFive', { rating: stars })} />}
        </View>
      )}
      {text ? <Text>{text}</Text> : null}
      <PhotoStrip photos={images} size={84} />
    </View>
  );
}

type ModeratedItemProps = {
  item: Pick<OpenReport, 'targetType' | 'author' | 'content'>;
  time: string;
};

/** The type, author and content of a reported or hidden item. */
export function ModeratedItem({ item, time }: ModeratedItemProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { targetType, author, content } = item;
  const authorDetails = [author.displayName, t(`roles.${author.role}`)];
  if (author.isSuspended) authorDetails.push(t('suspended'));
  return (
    <>
      <CardHeading
        leading={
          <View className="h-11 w-11 items-center justify-center rounded-xl bg-primary-container">
            <Icon name={TARGET_ICONS[targetType]} size={22} />
          </View>
        }
        title={t(`targets.${targetType}`)}
        subtitle={authorDetails.join(' · ')}
        time={time}
      />
      {content ? (
        <ContentTile content={content} />
      ) : (
        <Text color="textSecondary">{t('deletedByAuthor')}</Text>
      )}
    </>
  );
}
