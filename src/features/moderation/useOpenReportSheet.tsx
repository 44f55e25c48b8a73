import type { ReportTargetType } from '@/api';
import { useOpenSheet } from '@/components';

import { ReportSheet } from './ReportSheet';

/**
 * For a reply, `targetId` is the id of its review. For a person, it is the id of a professional, or
 * of a conversation or appointment with them.
 */
type OpenReportSheet = (targetType: ReportTargetType, targetId: string) => void;

export function useOpenReportSheet(): OpenReportSheet {
  const openSheet = useOpenSheet();
  return (targetType, targetId) =>
    openSheet((onClose) => (
      <ReportSheet targetType={targetType} targetId={targetId} onClose={onClose} />
    ));
}
