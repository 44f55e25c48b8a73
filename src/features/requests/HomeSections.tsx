import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail, ClientRequest, Stylist } from '@/api';
import { ActionRow, Button, SectionHeader, useHasLargeText } from '@/components';
import { StylistsSection } from '@/features/favourites/StylistsSection';
import { DraftCard } from '@/features/newRequest/DraftCard';
import { useSavedDrafts } from '@/features/newRequest/useSavedDrafts';
import { useNow } from '@/utils/useNow';

import { FirstRequestCard } from './FirstRequestCard';
import { HowItWorks } from './HowItWorks';
import { NextAppointmentCard } from './NextAppointmentCard';
import { RequestCard } from './RequestCard';
import { listUpcomingBookings, needsDecision } from './requestStatus';
import { ServiceTiles } from './ServiceTiles';

type HomeSectionsProps = {
  requests: ClientRequest[] | undefined;
  nextAppointment: AppointmentDetail | undefined;
  stylists: Stylist[];
  /** Shown while `requests` is undefined. The drafts do not depend on the server. */
  placeholder: ReactElement;
};

function openEarlierRequests(): void {
  router.push('/earlier-requests');
}

export function HomeSections({
  requests,
  nextAppointment,
  stylists,
  placeholder,
}: HomeSectionsProps): ReactElement {
  const { t } = useTranslation('rebooking');
  const now = useNow();
  const hasLargeText = useHasLargeText();
  const savedDrafts = useSavedDrafts();
  const undecidedRequests = (requests ?? []).filter(needsDecision);
  const laterBookings = listUpcomingBookings(requests ?? [], now).filter(
    ({ id }) => id !== nextAppointment?.requestId,
  );
  const hasWaitingItems = undecidedRequests.length + savedDrafts.length > 0;
  const isFirstTime = requests?.length === 0;
  const hasEarlierRequests = requests?.some(({ status }) => status !== 'open');
  // With large text the link would wrap below the heading, and read as the title of the cards.
  const isLinkInHeader = hasWaitingItems && !hasLargeText;
  const earlierRequestsLink = hasEarlierRequests && isLinkInHeader && (
    <Button
      variant="text"
      size="small"
      label={t('earlier.title')}
      onPress={openEarlierRequests}
      className="-mx-2 -my-2.5"
    />
  );
  return (
    <>
      {isFirstTime && <FirstRequestCard />}
      {nextAppointment && <NextAppointmentCard appointment={nextAppointment} />}
      {hasWaitingItems && !isFirstTime && (
        <SectionHeader title={t('home.waiting')} action={earlierRequestsLink} />
      )}
      {savedDrafts.map((savedDraft) => (
        <DraftCard key={savedDraft.key} savedDraft={savedDraft} />
      ))}
      {undecidedRequests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!requests && placeholder}
      <StylistsSection stylists={stylists} />
      {laterBookings.length > 0 && <SectionHeader title={t('home.booked')} />}
      {laterBookings.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {requests && !hasWaitingItems && <ServiceTiles />}
      {isFirstTime && <HowItWorks />}
      {hasEarlierRequests && !isLinkInHeader && (
        <ActionRow icon="history" label={t('earlier.title')} onPress={openEarlierRequests} />
      )}
    </>
  );
}
