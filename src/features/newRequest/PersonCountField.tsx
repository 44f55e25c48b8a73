import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '@/api';
import { Chip, SectionHeader } from '@/components';

import type { RequestForm } from './validation';

const { minimum, maximum } = LIMITS.RequestInput.personCount;
const PERSON_COUNTS = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);

/** At most one choice. Pressing the chosen chip clears it. */
export function PersonCountField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation(['rebooking', 'newRequest']);
  const { field } = useController({ control: form.control, name: 'personCount' });
  return (
    <View role="group" aria-label={t('personCountLabel')} className="gap-1">
      <SectionHeader size="small" title={t('personCountLabel')} detail={t('newRequest:optional')} />
      <View className="flex-row flex-wrap gap-x-2">
        {PERSON_COUNTS.map((count) => (
          <Chip
            key={count}
            role="checkbox"
            label={String(count)}
            isSelected={field.value === count}
            onPress={() => field.onChange(field.value === count ? null : count)}
          />
        ))}
      </View>
    </View>
  );
}
