import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  getErrorCode,
  useErrorToast,
  useWrite,
  type AppointmentDetail,
  type ProposalDetail,
} from '@/api';
import { Button, Card, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useToast } from '@/store';

import { getOtherPartyFirstName } from '../appointmentText';
import { OverlapNotice } from '../OverlapNotice';
import { usePartyRole } from '../usePartyRole';

import { StartChange } from './StartChange';
import { useConflictMessage } from './useConflictMessage';
import { useOpenRescheduleSheet } from './useOpenRescheduleSheet';

const ENDPOINTS = {
  accept: api.endpoints.acceptReschedule,
  decline: api.endpoints.declineReschedule,
  withdraw: api.endpoints.withdrawReschedule,
};

type AnswerButtonProps = { proposalId: string; action: ProposalDetail['actions'][number] };

function AnswerButton({ proposalId, action }: AnswerButtonProps): ReactElement {
  const { t } = useTranslation('reschedules');
  const [sendAnswer] = ENDPOINTS[action].useMutation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const conflictMessage = useConflictMessage();
  const label = t(`answers.${action}.label`);
  const answer = useWrite({
    id: `proposal:${proposalId}:${action}`,
    label,
    // An accepted start appears in the hero card, while the other answers only remove this card.
    successMessage: action === 'accept' ? undefined : t(`answers.${action}.done`),
    send: async (_input: void, idempotencyKey) => {
      await sendAnswer({ proposalId, 'Idempotency-Key': idempotencyKey }).unwrap();
    },
    onError: (error) => {
      if (getErrorCode(error) === 'professional_unavailable') showToast(conflictMessage, 'error');
      else showErrorToast(error);
    },
  });
  return (
    <Button
      variant={action === 'accept' ? 'primary' : 'tonal'}
      size={action === 'accept' ? 'large' : 'small'}
      label={label}
      isLoading={answer.isRunning}
      isDisabled={answer.hasSucceeded}
      onPress={answer.run}
      className="grow"
    />
  );
}

type ProposalCardProps = { appointment: AppointmentDetail; proposal: ProposalDetail };

/** The pending proposal, with the answers that this party can give. */
export function ProposalCard({ appointment, proposal }: ProposalCardProps): ReactElement {
  const { t } = useTranslation(['reschedules', 'appointments']);
  const { formatInstant } = useFormatters();
  const role = usePartyRole();
  const openRescheduleSheet = useOpenRescheduleSheet();
  const isOwn = proposal.proposedBy === role;
  const name = getOtherPartyFirstName(appointment, role);
  const deadline = formatInstant(proposal.expiresAt, appointment.country);
  return (
    <Card className="gap-2.5 px-4 py-3">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          {t(isOwn ? 'proposal.ownTitle' : 'proposal.receivedTitle', { name })}
        </Text>
        <Text color="textSecondary">
          {t(isOwn ? 'proposal.ownMessage' : 'proposal.receivedMessage', { deadline })}
        </Text>
      </View>
      <StartChange appointment={appointment} newStart={proposal.start} />
      {proposal.message && (
        <Text variant="bodyLarge">{t('appointments:quote', { text: proposal.message })}</Text>
      )}
      {role === 'client' && (
        <OverlapNotice
          start={new Date(proposal.start)}
          end={new Date(proposal.end)}
          ignoredId={appointment.id}
        />
      )}
      {!isOwn && <AnswerButton proposalId={proposal.id} action="accept" />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tonal"
          size="small"
          label={t('proposal.counter')}
          onPress={() => openRescheduleSheet(appointment)}
          className="grow"
        />
        <AnswerButton proposalId={proposal.id} action={isOwn ? 'withdraw' : 'decline'} />
      </View>
    </Card>
  );
}
