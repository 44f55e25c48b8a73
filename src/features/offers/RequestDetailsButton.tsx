import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalRequest } from '@/api';
import { IconButton } from '@/components';

import { RequestDetailsSheet } from './RequestDetailsSheet';

/** Opens the request's details in a sheet, so that the offer form stays mounted. */
export function RequestDetailsButton({ request }: { request: ProfessionalRequest }): ReactElement {
  const { t } = useTranslation('offers');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="information-outline"
        accessibilityLabel={t('form.showRequest')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RequestDetailsSheet request={request} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
