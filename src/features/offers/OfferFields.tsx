import { useEffect, useRef, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { LIMITS, type OfferOptions, type ProfessionalRequest } from '@/api';
import { Button, FormTextField, ScreenScrollView } from '@/components';
import { openConversation } from '@/utils/navigation';

import type { OfferFormApi } from './offerSchema';
import { PlaceField } from './PlaceField';
import { PriceCard } from './PriceCard';
import { StartField } from './StartField';

const MESSAGE_MIN_HEIGHT = 72;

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
  const { t } = useTranslation(['offers', 'messages']);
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
      <PriceCard
        control={control}
        serviceType={request.serviceType}
        usualPrice={options.usualPrice}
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
        contentStyle={{ minHeight: MESSAGE_MIN_HEIGHT }}
      />
      <Button
        variant="text"
        size="small"
        icon="message-question-outline"
        label={t('messages:actions.askFirst')}
        onPress={() => openConversation({ requestId: request.id })}
        className="-mt-6 self-center"
      />
    </ScreenScrollView>
  );
}
