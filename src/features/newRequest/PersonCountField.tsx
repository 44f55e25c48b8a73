import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '@/api';
import { OptionalChips, SectionHeader } from '@/components';

import type { RequestForm } from './validation';

const { minimum, maximum } = LIMITS.RequestInput.personCount;
const PERSON_COUNTS = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);

export function PersonCountField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation(['rebooking', 'newRequest']);
  const { field } = useController({ control: form.control, name: 'personCount' });
  return (
    <View className="gap-1">
      <SectionHeader size="small" title={t('personCountLabel')} detail={t('newRequest:optional')} />
      <OptionalChips
        accessibilityLabel={t('personCountLabel')}
        values={PERSON_COUNTS}
        value={field.value}
        getLabel={String}
        onChange={field.onChange}
      />
    </View>
  );
}
