import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardsSkeleton, Header, QueryContent, Screen } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

import { AmendRequestForm } from './AmendRequestForm';
import { EditRequestForm } from './EditRequestForm';
import type { Section } from './RequestSections';

/** The section to expand, or `photos` to open the photo picker. */
export type EditTarget = Section | 'photos';

export function EditRequestScreen(): ReactElement {
  const { t } = useTranslation('rebooking');
  const { requestId, target } = useLocalSearchParams<{ requestId: string; target?: EditTarget }>();
  const query = useClientRequest(requestId);
  const [isAmending, setIsAmending] = useState<boolean>();
  // The first data selects the form. It stays when an offer arrives, so that nothing typed is lost.
  if (isAmending === undefined && query.currentData) {
    setIsAmending(!query.currentData.actions.includes('edit'));
  }
  const title = t(isAmending || target === 'photos' ? 'amend.action' : 'edit.action');

  return (
    <Screen header={<Header title={title} navigation="close" />}>
      <QueryContent query={query} skeleton={<CardsSkeleton />}>
        {(request) =>
          isAmending || target === 'photos' ? (
            <AmendRequestForm request={request} opensPicker={target === 'photos'} />
          ) : (
            <EditRequestForm
              request={request}
              section={target}
              onAmend={() => setIsAmending(true)}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
