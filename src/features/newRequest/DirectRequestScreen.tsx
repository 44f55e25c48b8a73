import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { CardsSkeleton, Header, QueryContent, Screen } from '@/components';
import { useAccount } from '@/store';

import { DirectRequestForm } from './DirectRequestForm';
import { createDirectDraft } from './draft';
import { getDraftKey } from './draftStorage';
import { SubmissionStatus } from './SubmissionStatus';
import { useStoredDraft } from './useStoredDraft';

/** A request to one professional, filled in from the client's last visit. */
export function DirectRequestScreen(): ReactElement {
  const { t } = useTranslation('rebooking');
  const account = useAccount();
  const { professionalId } = useLocalSearchParams<{ professionalId: string }>();
  const draftKey = getDraftKey(account.id, professionalId);
  const [storedDraft, setStoredDraft] = useStoredDraft(draftKey);
  const query = api.useGetStylistQuery({ professionalId });
  const stylist = query.currentData;

  if (stylist && storedDraft !== undefined && !storedDraft?.submission) {
    return (
      <DirectRequestForm
        stylist={stylist}
        draftKey={draftKey}
        initialDraft={storedDraft ?? createDirectDraft(stylist, account.country)}
        isRestored={storedDraft !== null}
        onOutcomeUnknown={setStoredDraft}
      />
    );
  }
  return (
    <Screen header={<Header title={t('book')} navigation="close" />}>
      {storedDraft?.submission ? (
        <SubmissionStatus draftKey={draftKey} draft={storedDraft} onNotPosted={setStoredDraft} />
      ) : (
        <QueryContent query={query} skeleton={<CardsSkeleton count={4} />}>
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}
