import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestSummary } from '@/api';
import { RowBody, ServiceThumbnail, Text } from '@/components';

type RequestRowProps = { request: RequestSummary; caption: string; trailing: ReactNode };

export function RequestRow({ request, caption, trailing }: RequestRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      <ServiceThumbnail serviceType={request.serviceType} photo={request.photos[0]} />
      <RowBody>
        <Text variant="subheading">
          {t(`services.${request.serviceType}`)} · {request.locality}
        </Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </RowBody>
      {trailing}
    </View>
  );
}
