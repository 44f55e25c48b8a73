import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  api,
  useFormWrite,
  useOnlineGuard,
  type OfferOptions,
  type OwnOffer,
  type ProfessionalRequest,
} from '@/api';
import { Button, ScreenFooter, UnsavedChangesGuard } from '@/components';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';
import { useFormatters } from '@/i18n';
import { goBack } from '@/utils/navigation';
import { TIME_ZONES } from '@/utils/time';

import { OfferFields } from './OfferFields';
import { createOfferSchema, getInitialValues, type OfferFormApi } from './offerSchema';
import { OfferTotal } from './OfferTotal';
import { getOfferWriteId } from './offerWriteId';

type OfferFormProps = {
  request: ProfessionalRequest;
  options: OfferOptions;
  editedOffer: OwnOffer | null;
};

export function OfferForm({ request, options, editedOffer }: OfferFormProps): ReactElement {
  const { t } = useTranslation('offers');
  const formatters = useFormatters();
  const guardOnline = useOnlineGuard();
  const askForPermission = useNotificationPrompt();
  const [createOffer] = api.useCreateOfferMutation();
  const [updateOffer] = api.useUpdateOfferMutation();
  const schema = useMemo(() => createOfferSchema(formatters), [formatters]);
  const form: OfferFormApi = useForm({
    resolver: zodResolver(schema),
    defaultValues: getInitialValues(options, formatters),
  });
  const { control } = form;
  const isPrefilled = !editedOffer && options.offerDefaults.priceCents !== null;
  const label = t(editedOffer ? 'form.saveChanges' : 'form.send');

  const write = useFormWrite(form, {
    id: getOfferWriteId(request.id),
    label,
    successMessage: t(editedOffer ? 'form.updated' : 'form.sent'),
    send: async (terms, idempotencyKey) => {
      const offerInput = { ...terms, requestVersion: request.version };
      if (editedOffer) await updateOffer({ offerId: editedOffer.id, offerInput }).unwrap();
      else
        await createOffer({
          requestId: request.id,
          offerInput,
          'Idempotency-Key': idempotencyKey,
        }).unwrap();
      return { isNew: !editedOffer };
    },
    onSuccess: ({ isNew }) => {
      if (isNew) void askForPermission();
      goBack();
    },
  });
  const isSaving = write.isRunning || write.hasSucceeded;

  return (
    <>
      <OfferFields form={form} request={request} options={options} isPrefilled={isPrefilled} />
      <ScreenFooter>
        <OfferTotal control={control} timeZone={TIME_ZONES[request.country]} />
        <Button
          label={label}
          isLoading={isSaving}
          onPress={() => guardOnline(t('offline'), write.run)}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaving={isSaving} />
    </>
  );
}
