import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, HeroCard, Text } from '@/components';

import { useOpenRequestForm } from './formNavigation';

/** Leads the home of a client who has never posted a request. */
export function FirstRequestCard(): ReactElement {
  const { t } = useTranslation('requests');
  const openRequestForm = useOpenRequestForm();
  return (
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
  );
}
