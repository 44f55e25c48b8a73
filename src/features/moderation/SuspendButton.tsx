import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ModeratedUser } from '@/api';

import { ReasonedDecisionButton } from './DecisionButtons';

const PRESETS = ['spam', 'offensive', 'repeated'] as const;

export function SuspendButton({ user }: { user: ModeratedUser }): ReactElement {
  const { t } = useTranslation('moderation');
  const [suspendAccount] = api.useSuspendAccountMutation();
  return (
    <ReasonedDecisionButton
      decision="suspend"
      variant="text"
      name={user.displayName}
      presets={PRESETS.map((preset) => t(`violations.${preset}`))}
      onDecide={(reason) => suspendAccount({ userId: user.id, decisionInput: { reason } }).unwrap()}
    />
  );
}
