import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';

import { DateField } from './DateField';
import type { RequestForm } from './validation';
import { WindowField } from './WindowField';

export function WhenFields({ form }: { form: RequestForm }): ReactElement {
  return (
    <>
      <DateField form={form} />
      <WindowField form={form} />
    </>
  );
}

export function WhenStep({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation('newRequest');
  return (
    <>
      <WhenFields form={form} />
      <Text variant="caption" color="textSecondary">
        {t('when.advice')}
      </Text>
    </>
  );
}
