import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnlineGuard, type AppointmentDetail } from '@/api';
import { ActionRow, Button, PressGuard, ScreenScrollView } from '@/components';
import { RebookingReminder } from '@/features/favourites/RebookingReminder';
import { useOpenDirectRequestForm } from '@/features/favourites/useOpenDirectRequestForm';
import { RatingSheet } from '@/features/reviews/RatingSheet';
import { useNow } from '@/utils/useNow';

import { AddToCalendarButton } from './AddToCalendarButton';
import { AgreementCard } from './AgreementCard';
import { AppointmentHero } from './AppointmentHero';
import { CancellationCard } from './cancellation/CancellationCard';
import { CancelSheet } from './cancellation/CancelSheet';
import { CompleteButton } from './CompleteButton';
import { ContactCard } from './ContactCard';
import { GivenReview } from './GivenReview';
import { HeroActions } from './HeroActions';
import { LocationCard } from './LocationCard';
import { RebookButton } from './RebookButton';
import { ProposalCard } from './reschedule/ProposalCard';
import { RescheduledCard } from './reschedule/RescheduledCard';
import { usePartyRole } from './usePartyRole';
import { usePhase } from './usePhase';

type AppointmentBodyProps = { appointment: AppointmentDetail; onRefresh: () => unknown };

export function AppointmentBody({ appointment, onRefresh }: AppointmentBodyProps): ReactElement {
  const { t } = useTranslation(['appointments', 'errors', 'rebooking']);
  const guardOnline = useOnlineGuard();
  const openDirectRequestForm = useOpenDirectRequestForm();
  const role = usePartyRole();
  const now = useNow();
  const phase = usePhase(appointment, now);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'review' | null>(null);
  const { actions, review, rescheduleProposal: proposal, previousStart } = appointment;
  const isUpcoming = phase === 'scheduled';
  const isBeforeEnd = isUpcoming || phase === 'inProgress';
  const awaitsAnswer = proposal?.actions.includes('accept') ?? false;

  function runOnline(action: () => void): void {
    guardOnline(t('errors:codes.offline'), action);
  }

  function renderLeadingAction(): ReactElement | null {
    if (actions.includes('complete')) return <CompleteButton appointmentId={appointment.id} />;
    if (actions.includes('review')) {
      return (
        <Button
          icon="star-outline"
          label={t('rate')}
          onPress={() => runOnline(() => setOpenSheet('review'))}
        />
      );
    }
    if (actions.includes('duplicate')) return <RebookButton appointment={appointment} />;
    return null;
  }

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <PressGuard layoutKey={`${phase} ${proposal?.id}`} className="gap-3">
          <AppointmentHero appointment={appointment} now={now}>
            {renderLeadingAction()}
            <HeroActions
              appointment={appointment}
              isMessagePrimary={isBeforeEnd && !awaitsAnswer}
            />
          </AppointmentHero>
          {proposal && (
            <ProposalCard key={proposal.id} appointment={appointment} proposal={proposal} />
          )}
          {isUpcoming && previousStart && !proposal && (
            <RescheduledCard appointment={appointment} previousStart={previousStart} />
          )}
          {review && role === 'client' && (
            <RebookingReminder professionalId={appointment.professionalId} />
          )}
          {review && <GivenReview review={review} professional={appointment.professional} />}
          {(phase === 'cancelled' || appointment.dispute) && (
            <CancellationCard appointment={appointment} />
          )}
          <LocationCard appointment={appointment} showsMap={isBeforeEnd} />
          <AgreementCard appointment={appointment} />
          {role === 'professional' && <ContactCard client={appointment.client} />}
          <View>
            {isUpcoming && (!previousStart || proposal) && (
              <AddToCalendarButton appointment={appointment} variant="row" />
            )}
            {actions.includes('review') && appointment.professional.isActive && (
              <ActionRow
                icon="refresh"
                label={t('rebooking:bookAgain')}
                onPress={() => openDirectRequestForm(appointment.professionalId)}
              />
            )}
            {(actions.includes('cancel') || actions.includes('report_no_show')) && (
              <ActionRow
                isDestructive
                icon="close-circle-outline"
                label={t(isBeforeEnd ? 'cancel.action' : 'cancel.afterEnd')}
                onPress={() => runOnline(() => setOpenSheet('cancel'))}
              />
            )}
          </View>
        </PressGuard>
      </ScreenScrollView>
      {openSheet === 'cancel' && (
        <CancelSheet appointment={appointment} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'review' && (
        <RatingSheet appointment={appointment} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
