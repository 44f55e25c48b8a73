import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentDetail, ClientRequest, Stylist } from '@/api';
import { ActionRow, Button, SectionHeader } from '@/components';
import { StylistCard } from '@/features/favourites/StylistCard';
import { DraftCard } from '@/features/newRequest/DraftCard';
import { useSavedDrafts } from '@/features/newRequest/useSavedDrafts';
import { useNow } from '@/utils/useNow';

import { FirstRequestPrompt } from './FirstRequestPrompt';
import { NextAppointmentCard } from './NextAppointmentCard';
import { RequestCard } from './RequestCard';
import { getDisplayStatus, needsDecision } from './requestStatus';
import { ServiceTiles } from './ServiceTiles';

const SHOWN_STYLIST_COUNT = 3;

function StylistsSection({ stylists }: { stylists: Stylist[] }): ReactElement | null {
  const { t } = useTranslation('rebooking');
  if (stylists.length === 0) return null;
  const allButton = stylists.length > SHOWN_STYLIST_COUNT && (
    <Button
      variant="text"
      size="small"
      label={t('stylists.seeAll')}
      onPress={() => router.push('/stylists')}
      className="-my-2.5 -mr-2"
    />
  );
  return (
    <>
      <SectionHeader title={t('stylists.title')} action={allButton} />
      {stylists.slice(0, SHOWN_STYLIST_COUNT).map((stylist) => (
        <StylistCard key={stylist.professional.id} stylist={stylist} />
      ))}
    </>
  );
}

type HomeSectionsProps = {
  requests: ClientRequest[] | undefined;
  nextAppointment: AppointmentDetail | undefined;
  stylists: Stylist[];
  /** Shown while `requests` is undefined. The drafts do not depend on the server. */
  placeholder: ReactElement;
};

export function HomeSections({
  requests,
  nextAppointment,
  stylists,
  placeholder,
}: HomeSectionsProps): ReactElement {
  const { t } = useTranslation('rebooking');
  const now = useNow();
  const savedDrafts = useSavedDrafts();
  const undecided = (requests ?? []).filter(needsDecision);
  const laterBookings = (requests ?? []).filter(
    (request) =>
      getDisplayStatus(request, now) === 'booked' && request.id !== nextAppointment?.requestId,
  );
  const hasWaitingItems = undecided.length + savedDrafts.length > 0;
  return (
    <>
      {nextAppointment && <NextAppointmentCard appointment={nextAppointment} />}
      {hasWaitingItems && <SectionHeader title={t('home.waiting')} />}
      {savedDrafts.map((savedDraft) => (
        <DraftCard key={savedDraft.key} savedDraft={savedDraft} />
      ))}
      {undecided.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {!requests && placeholder}
      {requests?.length === 0 && <FirstRequestPrompt />}
      <StylistsSection stylists={stylists} />
      {laterBookings.length > 0 && <SectionHeader title={t('home.booked')} />}
      {laterBookings.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {Boolean(requests?.length) && !hasWaitingItems && <ServiceTiles />}
      {requests?.some(({ status }) => status !== 'open') && (
        <ActionRow
          icon="history"
          label={t('earlier.title')}
          onPress={() => router.push('/earlier-requests')}
        />
      )}
    </>
  );
}
