import type { ReactElement } from 'react';

import { api, type ModeratedUser } from '@/api';
import type { ButtonProps } from '@/components';

import { ConfirmedDecisionButton, ReasonedDecisionButton } from './DecisionButtons';

type SuspendButtonProps = { user: ModeratedUser; variant?: ButtonProps['variant'] };

export function SuspendButton({ user, variant = 'text' }: SuspendButtonProps): ReactElement {
  const [suspendAccount] = api.useSuspendAccountMutation();
  return (
    <ReasonedDecisionButton
      decision="suspend"
      variant={variant}
      recipient={user}
      presets={['spam', 'offensive', 'harassment', 'repeated']}
      onDecide={(decisionInput) => suspendAccount({ userId: user.id, decisionInput }).unwrap()}
    />
  );
}

export function LiftSuspensionButton({ user }: { user: ModeratedUser }): ReactElement {
  const [liftSuspension] = api.useLiftSuspensionMutation();
  return (
    <ConfirmedDecisionButton
      decision="lift"
      variant="tonal"
      name={user.displayName}
      onDecide={() => liftSuspension({ userId: user.id }).unwrap()}
    />
  );
}
