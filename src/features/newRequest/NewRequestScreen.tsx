import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, QueryContent, Screen, SERVICE_TYPES } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';
import { useAccount } from '@/store';

import { createDuplicateDraft, createEmptyDraft, type RequestDraft } from './draft';
import { getDraftKey } from './draftStorage';
import { RequestWizard } from './RequestWizard';
import { SubmissionStatus } from './SubmissionStatus';
import { useStoredDraft } from './useStoredDraft';

/** With the `duplicateOf` parameter, the form starts from that request; `service` presets one. */
export function NewRequestScreen(): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const account = useAccount();
  const { duplicateOf, service } = useLocalSearchParams<{
    duplicateOf?: string;
    service?: string;
  }>();
  const serviceType = SERVICE_TYPES.find((type) => type === service) ?? null;
  const draftKey = getDraftKey(account.id, duplicateOf);
  const [storedDraft, setStoredDraft] = useStoredDraft(draftKey);
  const sourceQuery = useClientRequest(duplicateOf);
  const source = sourceQuery.currentData;
  const title = duplicateOf ? t('common:postAgain') : t('title');

  function getInitialDraft(): RequestDraft | undefined {
    if (storedDraft !== null) return storedDraft;
    if (duplicateOf) return source && createDuplicateDraft(source);
    return { ...createEmptyDraft(account.country), serviceType };
  }

  const initialDraft = getInitialDraft();
  const header = <Header title={title} navigation="close" />;
  if (initialDraft?.submission) {
    return (
      <Screen header={header}>
        <SubmissionStatus draftKey={draftKey} draft={initialDraft} onNotPosted={setStoredDraft} />
      </Screen>
    );
  }
  if (!initialDraft) {
    return (
      <Screen header={header}>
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
      onOutcomeUnknown={setStoredDraft}
    />
  );
}
