import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfessionalSummary } from '@/api';
import { Button } from '@/components';
import { getFirstName } from '@/utils/text';

import { useOpenDirectRequestForm } from './useOpenDirectRequestForm';
import { useStylist } from './useStylists';

type BookAgainButtonProps = { professional: ProfessionalSummary; className?: string };

/** "Book Sofia again", or "Book Sofia" before a first visit. */
export function BookAgainButton({ professional, className }: BookAgainButtonProps): ReactElement {
  const { t } = useTranslation('rebooking');
  const openDirectRequestForm = useOpenDirectRequestForm();
  const hasVisited = Boolean(useStylist(professional.id)?.lastVisit);
  const name = getFirstName(professional.displayName);
  return (
    <Button
      label={t(hasVisited ? 'bookAgainNamed' : 'bookNamed', { name })}
      onPress={() => openDirectRequestForm(professional.id)}
      className={className}
    />
  );
}
