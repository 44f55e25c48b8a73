import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

import { DateField } from './DateField';
import type { RequestForm } from './validation';
import { WindowField } from './WindowField';

export function WhenStep({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation('newRequest');
  return (
    <>
      <DateField form={form} />
      <WindowField form={form} />
      <Notice tone="neutral" icon="lightbulb-on-outline" message={t('when.advice')} />
    </>
  );
}
