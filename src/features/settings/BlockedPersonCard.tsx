import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BlockedPerson } from '@/api';
import { Avatar, Button, Card, ServiceThumbnail, Text } from '@/components';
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
    <Card className="flex-row flex-wrap items-center justify-end gap-3 p-3">
      {request ? (
        <ServiceThumbnail serviceType={request.serviceType} size={44} />
      ) : (
        <Avatar name={name} size={44} />
      )}
      <View className="grow basis-20">
        <Text variant="subheading" numberOfLines={2}>
          {name}
        </Text>
        {request && (
          <Text variant="caption" color="textSecondary">
            {[
              t(`common:services.${request.serviceType}`),
              request.locality,
              formatDate(request.date),
            ].join(' · ')}
          </Text>
        )}
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t('blocks.unblock')}
        accessibilityLabel={`${t('blocks.unblock')}: ${name}`}
        isLoading={unblocking.isRunning}
        onPress={() => unblocking.run(person.id)}
      />
    </Card>
  );
});
