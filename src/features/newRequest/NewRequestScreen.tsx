import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, QueryContent, Screen } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';
import { useAccount } from '@/store';

import { createEmptyDraft, duplicateRequest, type RequestDraft } from './draft';
import { getDraftKey, readDraft } from './draftStorage';
import { RequestWizard } from './RequestWizard';
import { SubmissionStatus } from './SubmissionStatus';

/** With the `duplicateOf` parameter, the form starts from the request of that id. */
export function NewRequestScreen(): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const account = useAccount();
  const { duplicateOf } = useLocalSearchParams<{ duplicateOf?: string }>();
  const draftKey = getDraftKey(account.id, duplicateOf);
  // Undefined while reading, and null when there is no readable draft.
  const [storedDraft, setStoredDraft] = useState<RequestDraft | null>();
  const sourceQuery = useClientRequest(duplicateOf);
  const source = sourceQuery.currentData;
  const title = duplicateOf ? t('common:postAgain') : t('title');

  useEffect(() => {
    readDraft(draftKey).then(setStoredDraft, () => setStoredDraft(null));
  }, [draftKey]);

  function getInitialDraft(): RequestDraft | undefined {
    if (storedDraft !== null) return storedDraft;
    if (!duplicateOf) return createEmptyDraft(account.country);
    return source && duplicateRequest(source);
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
