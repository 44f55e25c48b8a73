import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stylist } from '@/api';
import { Button, SectionHeader } from '@/components';

import { StylistCard } from './StylistCard';

const SHOWN_STYLIST_COUNT = 3;

/** The first stylists, with a link to the rest. Renders nothing without any. */
export function StylistsSection({ stylists }: { stylists: Stylist[] }): ReactElement | null {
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
