import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasUnknownOutcome } from '@/api';
import { useAppSelector } from '@/store';
import { selectPathname } from '@/store/route';
import { selectWrites, type Write } from '@/store/writes';

export type WriteGroup = { writes: [Write, ...Write[]]; title: string };
export type WriteFailure = WriteGroup & { message: string };

/**
 * Returns the oldest write with `status` that the current route does not show itself, and the others
 * that share its label.
 */
export function useWriteGroup(status: Write['status']): WriteGroup | undefined {
  const pathname = useAppSelector(selectPathname);
  const [first, ...others] = useAppSelector(selectWrites).filter(
    (write) => write.status === status && write.pathname !== pathname,
  );
  if (!first) return undefined;
  const writes: WriteGroup['writes'] = [
    first,
    ...others.filter(({ label }) => label === first.label),
  ];
  return { writes, title: writes.length > 1 ? `${first.label} (${writes.length})` : first.label };
}

export function useWriteFailure(): WriteFailure | undefined {
  const { t } = useTranslation('writes');
  const group = useWriteGroup('failed');
  if (!group) return undefined;
  const { error } = group.writes[0];
  return {
    writes: group.writes,
    title: t(hasUnknownOutcome(error) ? 'unconfirmed' : 'failed', { label: group.title }),
    message: getErrorMessage(error),
  };
}
