import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';

export function FindAccountButton(): ReactElement {
  const { t } = useTranslation('desk');
  return (
    <IconButton
      icon="magnify"
      accessibilityLabel={t('lookup.title')}
      onPress={() => router.navigate('/accounts')}
    />
  );
}
