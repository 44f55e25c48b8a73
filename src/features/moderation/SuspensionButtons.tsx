import type { ReactElement } from 'react';

import { api, type ModeratedUser } from '@/api';

import {
  ConfirmedDecisionButton,
  ReasonedDecisionButton,
  type Appearance,
} from './DecisionButtons';

type SuspensionButtonProps = { user: ModeratedUser; appearance: Appearance };

export function SuspendButton({ user, appearance }: SuspensionButtonProps): ReactElement {
  const [suspendAccount] = api.useSuspendAccountMutation();
  return (
    <ReasonedDecisionButton
      decision="suspend"
      subjectId={user.id}
      appearance={appearance}
      recipient={user}
      presets={['spam', 'offensive', 'harassment', 'repeated']}
      onDecide={(decisionInput, idempotencyKey) =>
        suspendAccount({
          userId: user.id,
          decisionInput,
          'Idempotency-Key': idempotencyKey,
        }).unwrap()
      }
    />
  );
}

export function LiftSuspensionButton({ user, appearance }: SuspensionButtonProps): ReactElement {
  const [liftSuspension] = api.useLiftSuspensionMutation();
  return (
    <ConfirmedDecisionButton
      decision="lift"
      appearance={appearance}
      name={user.displayName}
      onDecide={(idempotencyKey) =>
        liftSuspension({ userId: user.id, 'Idempotency-Key': idempotencyKey }).unwrap()
      }
    />
  );
}
