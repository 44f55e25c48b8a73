import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemContent, OpenReport, ReportTargetType } from '@/api';
import { PhotoStrip, Text, type IconName } from '@/components';
import { useFormatters } from '@/i18n';

import { CardHeading, HeadingIcon } from './CardHeading';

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

function Content({ content }: { content: ItemContent }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatPrice } = useFormatters();
  const { text, images, serviceType, priceCents, stars, start, country } = content;
  const details = [
    serviceType && t(`services.${serviceType}`),
    priceCents && formatPrice(priceCents),
    stars && t('ratingOutOfFive', { rating: stars }),
    start && country && formatInstant(start, country),
  ].filter(Boolean);
  return (
    <View className="gap-1.5">
      {details.length > 0 && <Text variant="label">{details.join(' · ')}</Text>}
      {text ? <Text variant="bodyLarge">{text}</Text> : null}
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
        leading={<HeadingIcon name={TARGET_ICONS[targetType]} />}
        title={t(`targets.${targetType}`)}
        subtitle={authorDetails.join(' · ')}
        time={time}
        userId={author.id}
      />
      {content ? (
        <Content content={content} />
      ) : (
        <Text color="textSecondary">{t('deletedByAuthor')}</Text>
      )}
    </>
  );
}
