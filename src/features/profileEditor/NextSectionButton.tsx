import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import type { RequiredSection } from './sections';

export function NextSectionButton({ section }: { section: RequiredSection }): ReactElement {
  const { t } = useTranslation('profileEditor');
  return (
    <Button label={t(`${section}.prompt`)} onPress={() => router.push(`/profile/${section}`)} />
  );
}
