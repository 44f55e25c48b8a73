import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIMITS } from '@/api';
import {
  FieldError,
  FormTextField,
  Grid,
  OptionTile,
  SERVICE_ICONS,
  SERVICE_TYPES,
  useHasLargeText,
} from '@/components';

import { HairFields } from './HairFields';
import { PersonCountField } from './PersonCountField';
import { PhotosField } from './PhotosField';
import type { DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';

type WhatStepProps = { form: RequestForm; draftPhotos: DraftPhotos };

export function WhatStep({ form, draftPhotos }: WhatStepProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { field, fieldState } = useController({ control: form.control, name: 'serviceType' });
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View role="radiogroup" aria-label={t('what.title')}>
        <Grid columnCount={hasLargeText ? 1 : 3}>
          {SERVICE_TYPES.map((serviceType) => (
            <OptionTile
              key={serviceType}
              icon={SERVICE_ICONS[serviceType]}
              label={t(`common:services.${serviceType}`)}
              isSelected={field.value === serviceType}
              onPress={() => field.onChange(serviceType)}
            />
          ))}
        </Grid>
      </View>
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={form.control}
        name="description"
        label={t('what.description')}
        placeholder={t('what.descriptionExample')}
        multiline
        characterLimit={LIMITS.RequestInput.description.maxLength}
      />
      <PhotosField form={form} draftPhotos={draftPhotos} />
      <HairFields form={form} />
      <PersonCountField form={form} />
    </>
  );
}
