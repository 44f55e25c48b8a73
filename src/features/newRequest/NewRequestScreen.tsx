import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, QueryContent, Screen } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';
import { useAccount } from '@/store';

import { createEmptyDraft, duplicateRequest, type RequestDraft } from './draft';
import { getDraftKey, useStoredDraft } from './draftStorage';
import { RequestWizard } from './RequestWizard';

/** With the `duplicateOf` parameter, the form starts from the request of that id. */
export function NewRequestScreen(): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const account = useAccount();
  const { duplicateOf } = useLocalSearchParams<{ duplicateOf?: string }>();
  const draftKey = getDraftKey(account.id, duplicateOf);
  const storedDraft = useStoredDraft(draftKey);
  const sourceQuery = useClientRequest(duplicateOf);
  const source = sourceQuery.currentData;
  const title = duplicateOf ? t('common:postAgain') : t('title');

  function getInitialDraft(): RequestDraft | undefined {
    if (storedDraft !== null) return storedDraft;
    if (!duplicateOf) return createEmptyDraft(account.country);
    return source && duplicateRequest(source);
  }

  const initialDraft = getInitialDraft();
  if (!initialDraft) {
    return (
      <Screen header={<Header title={title} navigation="close" />}>
        {duplicateOf && <QueryContent query={sourceQuery}>{() => null}</QueryContent>}
      </Screen>
    );
  }
  return (
    <RequestWizard
      title={title}
      draftKey={draftKey}
      initialDraft={initialDraft}
      isRestored={storedDraft !== null}
      isDuplicate={duplicateOf !== undefined}
    />
  );
}
