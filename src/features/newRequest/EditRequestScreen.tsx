import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientRequest } from '@/api';
import { CardsSkeleton, Header, QueryContent, Screen } from '@/components';
import { useClientRequest } from '@/features/requestDetails/useClientRequest';

import { AmendRequestForm } from './AmendRequestForm';
import { EditRequestForm } from './EditRequestForm';
import type { Section } from './RequestSections';

/** The section to expand, or `photos` to open the photo picker. */
export type EditTarget = Section | 'photos';

type EditorProps = { request: ClientRequest; target?: EditTarget };

/** Keeps the form that it opened with when an offer arrives, so that nothing typed is lost. */
function Editor({ request, target }: EditorProps): ReactElement {
  const [isAmending, setIsAmending] = useState(!request.actions.includes('edit'));
  return isAmending || target === 'photos' ? (
    <AmendRequestForm request={request} opensPicker={target === 'photos'} />
  ) : (
    <EditRequestForm request={request} section={target} onAmend={() => setIsAmending(true)} />
  );
}

export function EditRequestScreen(): ReactElement {
  const { t } = useTranslation('rebooking');
  const { requestId, target } = useLocalSearchParams<{ requestId: string; target?: EditTarget }>();
  const query = useClientRequest(requestId);
  return (
    <Screen header={<Header title={t('edit.action')} navigation="close" />}>
      <QueryContent query={query} skeleton={<CardsSkeleton />}>
        {(request) => <Editor request={request} target={target} />}
      </QueryContent>
    </Screen>
  );
}
