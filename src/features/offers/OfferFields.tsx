import { useEffect, useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { LIMITS, type OfferOptions, type ProfessionalRequest } from '@/api';
import { FormTextField, ScreenScrollView } from '@/components';

import type { OfferFormApi } from './offerSchema';
import { PlaceField } from './PlaceField';
import { PriceAndDurationFields } from './PriceAndDurationFields';
import { RequestPreview } from './RequestPreview';
import { StartField } from './StartField';

type OfferFieldsProps = {
  form: OfferFormApi;
  request: ProfessionalRequest;
  options: OfferOptions;
  /** Whether the price and duration come from an earlier offer. */
  isPrefilled: boolean;
};

/** The scrolling part of the offer form. */
export function OfferFields({
  form,
  request,
  options,
  isPrefilled,
}: OfferFieldsProps): ReactElement {
  const { t } = useTranslation('offers');
  const { control } = form;
  const { errors, submitCount } = useFormState({ control });
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef({ proposedStart: 0, placeType: 0 });

  // An invalid text input scrolls into view when it is focused; the tile fields are not focusable.
  const invalidTileField = (['proposedStart', 'placeType'] as const).find((name) => errors[name]);
  const scrollTarget = errors.price || errors.duration ? undefined : invalidTileField;
  useEffect(() => {
    if (scrollTarget) scrollViewRef.current?.scrollTo({ y: fieldOffsets.current[scrollTarget] });
  }, [scrollTarget, submitCount]);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <RequestPreview request={request} />
      <PriceAndDurationFields
        control={control}
        hint={t(isPrefilled ? 'form.prefilledHint' : 'form.priceHint')}
      />
      <View
        onLayout={({ nativeEvent }) => (fieldOffsets.current.proposedStart = nativeEvent.layout.y)}
      >
        <StartField form={form} request={request} initialOptions={options} />
      </View>
      <View onLayout={({ nativeEvent }) => (fieldOffsets.current.placeType = nativeEvent.layout.y)}>
        <PlaceField
          control={control}
          request={request}
          premisesDistanceKm={options.premisesDistanceKm}
        />
      </View>
      <FormTextField
        control={control}
        name="message"
        label={t('form.message')}
        characterLimit={LIMITS.OfferInput.message.maxLength}
        multiline
      />
    </ScreenScrollView>
  );
}
