import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  api,
  LIMITS,
  useFormSubmit,
  useOnlineGuard,
  type OfferOptions,
  type OwnOffer,
  type ProfessionalRequest,
} from '@/api';
import {
  Button,
  FormTextField,
  ScreenFooter,
  ScreenScrollView,
  UnsavedChangesGuard,
} from '@/components';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';
import { useFormatters } from '@/i18n';
import { useToast } from '@/store';
import { goBack } from '@/utils/navigation';
import { TIME_ZONES } from '@/utils/time';

import { createOfferSchema, getInitialValues, type OfferFormApi } from './offerSchema';
import { OfferTotal } from './OfferTotal';
import { PlaceField } from './PlaceField';
import { PriceAndDurationFields } from './PriceAndDurationFields';
import { RequestPreview } from './RequestPreview';
import { StartField } from './StartField';

type OfferFormProps = {
  request: ProfessionalRequest;
  options: OfferOptions;
  editedOffer: OwnOffer | null;
};

export function OfferForm({ request, options, editedOffer }: OfferFormProps): ReactElement {
  const { t } = useTranslation('offers');
  const formatters = useFormatters();
  const showToast = useToast();
  const guardOnline = useOnlineGuard();
  const askForPermission = useNotificationPrompt();
  const [createOffer, creation] = api.useCreateOfferMutation();
  const [updateOffer, update] = api.useUpdateOfferMutation();
  const schema = useMemo(() => createOfferSchema(formatters), [formatters]);
  const form: OfferFormApi = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialValues(options, editedOffer, formatters),
  });
  const { control } = form;
  const isSaving = [creation, update].some(({ isLoading, isSuccess }) => isLoading || isSuccess);
  const isPrefilled = !editedOffer && options.offerDefaults.priceCents !== null;

  const submitForm = useFormSubmit(form, async (offerInput) => {
    if (editedOffer) {
      await updateOffer({ offerId: editedOffer.id, offerInput }).unwrap();
      showToast(t('form.updated'));
    } else {
      await createOffer({ requestId: request.id, offerInput }).unwrap();
      showToast(t('form.sent'));
      void askForPermission();
    }
    goBack();
  });

  return (
    <>
      <ScreenScrollView>
        <RequestPreview request={request} />
        <PriceAndDurationFields
          control={control}
          hint={t(isPrefilled ? 'form.prefilledHint' : 'form.priceHint')}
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
        />
      </ScreenScrollView>
      <ScreenFooter>
        <OfferTotal control={control} timeZone={TIME_ZONES[request.country]} />
        <Button
          label={t(editedOffer ? 'form.saveChanges' : 'form.send')}
          isLoading={isSaving}
          onPress={() => guardOnline(t('offline'), submitForm)}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaving={isSaving} />
    </>
  );
}
