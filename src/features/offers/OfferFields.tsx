import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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

  return (
    <ScreenScrollView>
      <PriceCard
        control={control}
        serviceType={request.serviceType}
        usualPrice={options.usualPrice}
        isPrefilled={isPrefilled}
      />

      <StartField form={form} request={request} initialOptions={options} />

      <PlaceField
        control={control}
        request={request}
        premisesDistanceKm={options.premisesDistanceKm}
      />

      <FormTextField
        control={control}
        name="message"
        label={t('form.message')}
        characterLimit={LIMITS.OfferInput.message.maxLength}
        multiline
        contentStyle={{ minHeight: MESSAGE_MIN_HEIGHT }}
      />
      {request.actions.includes('offer') && (
        <Button
          variant="text"
          size="small"
          icon="message-question-outline"
          label={t('messages:actions.askFirst')}
          onPress={() => openConversation({ requestId: request.id })}
          className="-mt-3 self-center"
        />
      )}
    </ScreenScrollView>
  );
}
