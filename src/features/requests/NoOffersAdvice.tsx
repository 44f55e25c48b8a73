import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientRequest } from '@/api';
import { Card, Icon, Illustration, Text, type IconName } from '@/components';

import { listTips, type Tip } from './requestTips';

const TIP_ICONS: Record<Tip, IconName> = {
  widerWindow: 'clock-outline',
  anotherDay: 'calendar-outline',
  photo: 'camera-outline',
  eitherPlace: 'storefront-outline',
  nearestTown: 'map-marker-outline',
};

export function NoOffersAdvice({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation('requests');
  const situation = request.notifiedCount === 0 ? 'uncovered' : 'waiting';
  return (
    <Card className="gap-2 px-4 pb-4 pt-5">
      <Illustration name={situation === 'uncovered' ? 'map' : 'hourglass'} />
      <Text role="heading" variant="heading" className="text-center">
        {t(`advice.${situation}.title`)}
      </Text>
      <Text color="textSecondary" className="text-center">
        {t(`advice.${situation}.message`)}
      </Text>
      <View className="mt-1 gap-2 rounded-tile bg-surface-variant p-3">
        <Text variant="label">{t('advice.tipsTitle')}</Text>
        {listTips(request).map((tip) => (
          <View key={tip} className="flex-row items-start gap-2">
            <Icon name={TIP_ICONS[tip]} color="textSecondary" />
            <Text className="flex-1">{t(`advice.tips.${tip}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
