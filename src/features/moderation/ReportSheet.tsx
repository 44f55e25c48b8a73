import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ReportTargetType, type Violation } from '@/api';
import { useToast } from '@/store';

import { ReasonSheet } from './ReasonSheet';
import { VIOLATIONS } from './reasonCodes';

type ReportSheetProps = {
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
};

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [createReport] = api.useCreateReportMutation();

  async function sendReport(reasonCode: Violation | undefined, reason: string): Promise<void> {
    await createReport({ reportInput: { targetType, targetId, reasonCode, reason } }).unwrap();
    showToast(t('report.sent'));
  }

  return (
    <ReasonSheet
      title={t(`report.titles.${targetType}`)}
      message={t('report.message')}
      presets={VIOLATIONS[targetType]}
      submitLabel={t('report.submit')}
      onSubmit={sendReport}
      onClose={onClose}
    />
  );
}
