import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

import type { RequiredPart } from './parts';

export function NextPartButton({ part }: { part: RequiredPart }): ReactElement {
  const { t } = useTranslation('profileEditor');
  return <Button label={t(`${part}.prompt`)} onPress={() => router.push(`/profile/${part}`)} />;
}
