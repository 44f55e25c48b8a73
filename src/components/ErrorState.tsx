import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '@/api';
import { useIsOnline } from '@/store';
import { goBack } from '@/utils/navigation';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void };

/** What a screen shows instead of content that it could not load. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        illustration="magnifier"
        title={t('unavailable.title')}
        message={t('unavailable.message')}
        action={{ label: t('goBack'), onPress: goBack }}
      />
    );
  }
  return (
    <EmptyState
      illustration={isOnline ? 'warning' : 'cloud'}
      title={isOnline ? t('loadFailed') : t('offline.title')}
      message={isOnline ? getErrorMessage(error) : t('offline.message')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
