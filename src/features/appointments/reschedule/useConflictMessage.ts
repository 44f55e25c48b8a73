import { useTranslation } from 'react-i18next';

import { usePartyRole } from '../usePartyRole';

/** Returns the text for a proposed start at which the professional is not free. */
export function useConflictMessage(): string {
  const { t } = useTranslation(['reschedules', 'errors']);
  return t(usePartyRole() === 'client' ? 'conflict' : 'errors:fields.schedule_conflict');
}
