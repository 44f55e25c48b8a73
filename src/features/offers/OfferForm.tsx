import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  api,
  useFormSubmit,
  useOnlineGuard,
  type OfferOptions,
  type OwnOffer,
  type ProfessionalRequest,
} from '@/api';
import { Button, ScreenFooter, UnsavedChangesGuard } from '@/components';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';
import { useFormatters } from '@/i18n';
import { useToast } from '@/store';
import { goBack } from '@/utils/navigation';
import { TIME_ZONES } from '@/utils/time';

import { OfferFields } from './OfferFields';
import { createOfferSchema, getInitialValues, type OfferFormApi } from './offerSchema';
import { OfferTotal } from './OfferTotal';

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
      <OfferFields form={form} request={request} options={options} isPrefilled={isPrefilled} />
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
