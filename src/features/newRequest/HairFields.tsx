import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorHistory, HairLength, HairTexture } from '@/api';
import { Card, OptionalChips, SectionHeader, Text } from '@/components';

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

function HairChips<Value extends string>({
  form,
  name,
  values,
  getLabel,
}: HairChipsProps<Value>): ReactElement {
  const { t } = useTranslation('newRequest');
  const { field } = useController({ control: form.control, name });
  const label = t(`what.${name}`);
  return (
    <View>
      <Text variant="captionBold" color="textSecondary">
        {label}
      </Text>
      <OptionalChips
        accessibilityLabel={label}
        values={values}
        value={values.find((value) => value === field.value) ?? null}
        getLabel={getLabel}
        onChange={field.onChange}
      />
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
