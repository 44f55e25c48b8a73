import type { ReactElement } from 'react';
import { View } from 'react-native';

import { api, type ModeratedAccount } from '@/api';
import { Divider } from '@/components';
import { ReasonedDecisionButton } from '@/features/moderation/DecisionButtons';
import { LiftSuspensionButton, SuspendButton } from '@/features/moderation/SuspensionButtons';

export function AccountActions({ account }: { account: ModeratedAccount }): ReactElement | null {
  const { id: professionalId, actions } = account;
  const [withdrawVerification] = api.useWithdrawVerificationMutation();
  if (actions.length === 0) return null;
  return (
    <View>
      <View className="px-3 py-1">
        <Divider />
      </View>
      {actions.includes('withdrawVerification') && (
        <ReasonedDecisionButton
          decision="withdraw"
          subjectId={professionalId}
          appearance={{ icon: 'alert-decagram-outline' }}
          recipient={account}
          presets={['offensive', 'impersonation', 'invalid_licence', 'forged']}
          onDecide={(decisionInput, idempotencyKey) =>
            withdrawVerification({
              professionalId,
              decisionInput,
              'Idempotency-Key': idempotencyKey,
            }).unwrap()
          }
        />
      )}
      {actions.includes('suspend') && (
        <SuspendButton
          user={account}
          appearance={{ icon: 'account-cancel-outline', isDestructive: true }}
        />
      )}
      {actions.includes('lift') && (
        <LiftSuspensionButton user={account} appearance={{ icon: 'account-check-outline' }} />
      )}
    </View>
  );
}
