import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader, Text } from '@/components';

const STEPS = ['post', 'compare', 'book'] as const;

export function HowItWorks(): ReactElement {
  const { t } = useTranslation('rebooking');
  return (
    <>
      <SectionHeader title={t('home.howItWorks')} />
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary-container">
            <Text variant="label">{index + 1}</Text>
          </View>
          <Text variant="bodyLarge" className="flex-1">
            {t(`home.steps.${step}`)}
          </Text>
        </View>
      ))}
    </>
  );
}
