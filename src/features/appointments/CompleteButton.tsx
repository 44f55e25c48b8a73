import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useWrite } from '@/api';
import { Button } from '@/components';

export function CompleteButton({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation('appointments');
  const [completeAppointment] = api.useCompleteAppointmentMutation();
  const completion = useWrite({
    id: `completion:${appointmentId}`,
    label: t('complete'),
    send: (_input: void, idempotencyKey) =>
      completeAppointment({ appointmentId, 'Idempotency-Key': idempotencyKey }).unwrap(),
  });
  return (
    <Button
      icon="check"
      label={t('complete')}
      isLoading={completion.isRunning}
      onPress={completion.run}
    />
  );
}
