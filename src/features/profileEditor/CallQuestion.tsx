import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnProfile } from '@/api';
import { ListGroup, SectionHeader } from '@/components';

import { PhoneSharingRow } from './PhoneSharingRow';

/** Asks a new professional whether booked clients may call. The answer is saved at once. */
export function CallQuestion({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  return (
    <>
      <SectionHeader size="small" title={t('phoneSharing.question')} />
      <ListGroup>
        <PhoneSharingRow isOn={profile.sharesPhone} />
      </ListGroup>
    </>
  );
}
