import type { ReactElement } from 'react';
import { View } from 'react-native';

import { api, type ModeratedAccount } from '@/api';
import { ReasonedDecisionButton } from '@/features/moderation/DecisionButtons';
import { LiftSuspensionButton, SuspendButton } from '@/features/moderation/SuspensionButtons';

export function AccountActions({ account }: { account: ModeratedAccount }): ReactElement | null {
  const { id: professionalId, actions } = account;
  const [withdrawVerification] = api.useWithdrawVerificationMutation();
  if (actions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.includes('withdrawVerification') && (
        <ReasonedDecisionButton
          decision="withdraw"
          variant="secondary"
          recipient={account}
          presets={['offensive', 'impersonation', 'invalid_licence', 'forged']}
          onDecide={(decisionInput) =>
            withdrawVerification({ professionalId, decisionInput }).unwrap()
          }
        />
      )}
      {actions.includes('suspend') && <SuspendButton user={account} variant="secondary" />}
      {actions.includes('lift') && <LiftSuspensionButton user={account} />}
    </View>
  );
}
