import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type ReportTargetType, type Violation } from '@/api';

import { ReasonSheet, type ReasonInput } from './ReasonSheet';
import { VIOLATIONS } from './reasonCodes';

type ReportSheetProps = {
  targetType: ReportTargetType;
  targetId: string;
  onClose: () => void;
};

export function ReportSheet({ targetType, targetId, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [createReport] = api.useCreateReportMutation();

  function sendReport(input: ReasonInput<Violation>, idempotencyKey: string): Promise<unknown> {
    const reportInput = { targetType, targetId, ...input };
    return createReport({ reportInput, 'Idempotency-Key': idempotencyKey }).unwrap();
  }

  return (
    <ReasonSheet
      writeId={`report:${targetType}:${targetId}`}
      title={t(`report.titles.${targetType}`)}
      message={t(targetType === 'appointment' ? 'report.appointmentMessage' : 'report.message')}
      presets={VIOLATIONS[targetType]}
      submitLabel={t('report.submit')}
      successMessage={t('report.sent')}
      onSubmit={sendReport}
      onClose={onClose}
    />
  );
}
