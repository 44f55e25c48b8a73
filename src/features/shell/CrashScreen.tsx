import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { Button } from '@/components';
import { useAppDispatch, useIsOnline } from '@/store';

import { buildErrorReport } from './errorReport';
import { MessageScreen } from './MessageScreen';

/** Replaces the routes after an uncaught error, and reports it to the server. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [reportError] = api.useReportAppErrorMutation();

  useEffect(() => {
    void reportError({ appErrorInput: buildErrorReport(error) });
  }, [error, reportError]);

  function reopenApp(): void {
    // A screen renders its cached response before it refetches, so a bad one would fail every retry
    // and, from the offline copy, every start.
    if (isOnline) dispatch(api.util.resetApiState());
    void retry();
  }

  return (
    <MessageScreen illustration="warning" title={t('crash.title')} message={t('crash.message')}>
      <Button icon="refresh" label={t('common:retry')} onPress={reopenApp} />
    </MessageScreen>
  );
}
