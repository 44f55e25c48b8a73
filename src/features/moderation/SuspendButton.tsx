import type { ReactElement } from 'react';

import { api, type ModeratedUser } from '@/api';

import { ReasonedDecisionButton } from './DecisionButtons';

export function SuspendButton({ user }: { user: ModeratedUser }): ReactElement {
  const [suspendAccount] = api.useSuspendAccountMutation();
  return (
    <ReasonedDecisionButton
      decision="suspend"
      variant="text"
      recipient={user}
      presets={['spam', 'offensive', 'repeated']}
      onDecide={(decisionInput) => suspendAccount({ userId: user.id, decisionInput }).unwrap()}
    />
  );
}
