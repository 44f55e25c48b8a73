import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS, type PublicProfile, type Visit } from '@/api';
import { IconButton, ScreenFooter } from '@/components';
import { BookAgainButton } from '@/features/favourites/BookAgainButton';
import { useStylist } from '@/features/favourites/useStylists';
import { openConversation } from '@/utils/navigation';
import { MS_PER_DAY } from '@/utils/time';
import { useNow } from '@/utils/useNow';

/** A visit's conversation stays writable for as long as contact details are shared. */
function hasOpenConversation(visit: Visit, now: Date): boolean {
  const elapsedDays = (now.getTime() - Date.parse(visit.end)) / MS_PER_DAY;
  return elapsedDays <= LIMITS.getAppointment.contactPeriodDays;
}

/** A client's actions on a profile that was not opened from an offer. */
export function BookingFooter({ profile }: { profile: PublicProfile }): ReactElement {
  const { t } = useTranslation('messages');
  const now = useNow();
  const visit = useStylist(profile.id)?.lastVisit;
  return (
    <ScreenFooter>
      {visit && hasOpenConversation(visit, now) && (
        <IconButton
          icon="message-text-outline"
          accessibilityLabel={t('actions.message')}
          onPress={() => openConversation({ requestId: visit.requestId })}
        />
      )}
      <BookAgainButton professional={profile} className="flex-1" />
    </ScreenFooter>
  );
}
