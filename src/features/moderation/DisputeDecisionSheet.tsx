import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite, type DisputeOutcome } from '@/api';
import { Button, RadioGroup, Sheet, Text } from '@/components';

const OUTCOMES: DisputeOutcome[] = [
  'took_place',
  'client_absent',
  'professional_absent',
  'no_fault',
];

type DisputeDecisionSheetProps = { disputeId: string; onClose: () => void };

export function DisputeDecisionSheet({
  disputeId,
  onClose,
}: DisputeDecisionSheetProps): ReactElement {
  const { t } = useTranslation('disputes');
  const [outcome, setOutcome] = useState<DisputeOutcome | null>(null);
  const [decideDispute] = api.useDecideDisputeMutation();
  const decision = useWrite({
    id: `disputeDecision:${disputeId}`,
    label: t('decision.submit'),
    successMessage: t('decision.done'),
    send: (selectedOutcome: DisputeOutcome, idempotencyKey) =>
      decideDispute({
        disputeId,
        disputeDecisionInput: { outcome: selectedOutcome },
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('question.title')} onClose={onClose}>
      <Text color="textSecondary">{t('decision.message')}</Text>
      <RadioGroup
        accessibilityLabel={t('question.title')}
        options={OUTCOMES.map((value) => ({
          value,
          label: t(`decision.outcomes.${value}.label`),
          description: t(`decision.outcomes.${value}.effect`),
        }))}
        value={outcome}
        onSelect={setOutcome}
      />
      <Button
        label={t('decision.submit')}
        isDisabled={!outcome}
        isLoading={decision.isRunning}
        onPress={() => outcome && decision.run(outcome)}
      />
    </Sheet>
  );
}
