import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorHistory, HairLength, HairTexture } from '@/api';
import { Card, Chip, SectionHeader, Text } from '@/components';

import type { RequestForm } from './validation';

const HAIR_LENGTHS: HairLength[] = ['short', 'medium', 'long', 'very_long'];
const HAIR_TEXTURES: HairTexture[] = ['straight', 'wavy', 'curly', 'coily'];
const COLOR_HISTORIES: ColorHistory[] = ['natural', 'dyed', 'bleached'];

type HairChipsProps<Value> = {
  form: RequestForm;
  name: 'hairLength' | 'hairTexture' | 'colorHistory';
  values: Value[];
  getLabel: (value: Value) => string;
};

/** At most one choice. Pressing the chosen chip clears it. */
function HairChips<Value extends string>({
  form,
  name,
  values,
  getLabel,
}: HairChipsProps<Value>): ReactElement {
  const { t } = useTranslation('newRequest');
  const { field } = useController({ control: form.control, name });
  return (
    <View role="group" aria-label={t(`what.${name}`)}>
      <Text variant="captionBold" color="textSecondary">
        {t(`what.${name}`)}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {values.map((value) => (
          <Chip
            key={value}
            role="checkbox"
            label={getLabel(value)}
            isSelected={field.value === value}
            onPress={() => field.onChange(field.value === value ? null : value)}
          />
        ))}
      </View>
    </View>
  );
}

export function HairFields({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const serviceType = useWatch({ control: form.control, name: 'serviceType' });
  return (
    <>
      <SectionHeader size="small" title={t('what.hair')} detail={t('optional')} />
      <Card>
        <HairChips
          form={form}
          name="hairLength"
          values={HAIR_LENGTHS}
          getLabel={(value) => t(`common:hairLengths.${value}`)}
        />
        <HairChips
          form={form}
          name="hairTexture"
          values={HAIR_TEXTURES}
          getLabel={(value) => t(`common:hairTextures.${value}`)}
        />
        {serviceType === 'colour' && (
          <HairChips
            form={form}
            name="colorHistory"
            values={COLOR_HISTORIES}
            getLabel={(value) => t(`common:colorHistories.${value}`)}
          />
        )}
      </Card>
    </>
  );
}
