import { memo, type ReactElement } from 'react';

import type { ClientRequest } from '@/api';
import { Header } from '@/components';
import { useServiceLabel } from '@/features/requestDetails/useServiceLabel';

import { RequestMenu } from './RequestMenu';

export const RequestHeader = memo(function RequestHeader({
  request,
}: {
  request: ClientRequest;
}): ReactElement {
  return (
    <Header
      title={useServiceLabel(request)}
      subtitle={request.locality}
      action={<RequestMenu request={request} />}
    />
  );
});
