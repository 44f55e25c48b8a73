import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, HeroCard, SectionHeader, Text } from '@/components';

import { useOpenRequestForm } from './formNavigation';

const STEPS = ['post', 'compare', 'book'] as const;

/** The home of a client who has never posted a request. `children` follow the introduction. */
export function FirstRequestPrompt({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['requests', 'rebooking']);
  const openRequestForm = useOpenRequestForm();
  return (
    <>
      <HeroCard>
        <View className="gap-1">
          <Text role="heading" variant="title" color="onSecondary">
            {t('emptyTitle')}
          </Text>
          <Text variant="bodyLarge" color="onSecondaryMuted">
            {t('emptyMessage')}
          </Text>
        </View>
        <Button icon="plus" label={t('post')} onPress={() => openRequestForm()} />
      </HeroCard>
      {children}
      <SectionHeader title={t('rebooking:home.howItWorks')} />
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary-container">
            <Text variant="label">{index + 1}</Text>
          </View>
          <Text variant="bodyLarge" className="flex-1">
            {t(`rebooking:home.steps.${step}`)}
          </Text>
        </View>
      ))}
    </>
  );
}
