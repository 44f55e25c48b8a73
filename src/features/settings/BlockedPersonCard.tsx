import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockedPerson } from '@/api';
import { Avatar, Button, Card, PersonName, PressGuard, ServiceThumbnail, Text } from '@/components';
import { useUnblock } from '@/features/moderation/useUnblock';
import { useFormatters } from '@/i18n';

type BlockedPersonCardProps = {
  person: BlockedPerson;
  /** The card's index in its list. It changes when the card moves under a double tap. */
  index: number;
};

export const BlockedPersonCard = memo(function BlockedPersonCard({
  person,
  index,
}: BlockedPersonCardProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { formatDate } = useFormatters();
  const unblocking = useUnblock();
  const { request } = person;
  const name = person.displayName ?? t('blocks.unnamedClient');

  return (
    <Card className="flex-row gap-3 p-3">
      {request ? (
        <ServiceThumbnail serviceType={request.serviceType} size={44} />
      ) : (
        <Avatar name={name} size={44} />
      )}
      <View className="flex-1 items-start">
        <PersonName name={name} variant="subheading" />
        {request && (
          <Text variant="caption" color="textSecondary">
            {[
              t(`common:services.${request.serviceType}`),
              request.locality,
              formatDate(request.date),
            ].join(' · ')}
          </Text>
        )}
        <PressGuard layoutKey={String(index)} className="mt-2">
          <Button
            variant="tonal"
            size="small"
            label={t('blocks.unblock')}
            accessibilityLabel={`${t('blocks.unblock')}: ${name}`}
            isLoading={unblocking.isRunning}
            onPress={() => unblocking.run(person.id)}
          />
        </PressGuard>
      </View>
    </Card>
  );
});
