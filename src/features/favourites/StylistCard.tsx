import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stylist } from '@/api';
import { Button, Card, CardButton, RowBody, useHasLargeText } from '@/components';
import { getFirstName } from '@/utils/text';

import { StylistSummary } from './StylistSummary';
import { useOpenDirectRequestForm } from './useOpenDirectRequestForm';

export function StylistCard({ stylist }: { stylist: Stylist }): ReactElement {
  const { t } = useTranslation('rebooking');
  const openDirectRequestForm = useOpenDirectRequestForm();
  const hasLargeText = useHasLargeText();
  const { id, displayName } = stylist.professional;
  const name = getFirstName(displayName);
  const label = t(stylist.lastVisit ? 'bookAgain' : 'book');
  return (
    <Card testID="stylist-card" className="flex-row flex-wrap items-center gap-2 p-3">
      <RowBody>
        <CardButton onPress={() => router.push(`/professionals/${id}`)}>
          <StylistSummary stylist={stylist} name={name} />
        </CardButton>
      </RowBody>
      <Button
        variant="tonal"
        size="small"
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        onPress={() => openDirectRequestForm(id)}
        className={hasLargeText ? 'w-full' : 'pl-3 pr-3'}
      />
    </Card>
  );
}
