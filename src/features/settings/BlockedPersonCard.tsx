import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockedPerson } from '@/api';
import { Avatar, Button, Card, PersonName, ServiceThumbnail, Text } from '@/components';
import { useUnblock } from '@/features/moderation/useUnblock';
import { useFormatters } from '@/i18n';

export const BlockedPersonCard = memo(function BlockedPersonCard({
  person,
}: {
  person: BlockedPerson;
}): ReactElement {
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
        <Button
          variant="tonal"
          size="small"
          label={t('blocks.unblock')}
          accessibilityLabel={`${t('blocks.unblock')}: ${name}`}
          isLoading={unblocking.isRunning}
          onPress={() => unblocking.run(person.id)}
          className="mt-2"
        />
      </View>
    </Card>
  );
});
