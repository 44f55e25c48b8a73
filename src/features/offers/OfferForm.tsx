import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  api,
  getErrorCode,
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
import { TIME_ZONES, toWallClock } from '@/utils/time';

import { OfferFields } from './OfferFields';
import { createOfferSchema, getInitialValues, type OfferFormApi } from './offerSchema';
import { OfferTotal } from './OfferTotal';
import { getOfferWriteId } from './offerWriteId';
import { RequestChangeNotice } from './RequestChangeNotice';
import { RequestDetailsSheet } from './RequestDetailsSheet';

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
  const timeZone = TIME_ZONES[request.country];
  // `request` follows the client's edits. The offer names the version that the professional has read.
  const [pricedVersion, setPricedVersion] = useState(request.version);
  const [isReviewing, setIsReviewing] = useState(false);

  useEffect(() => {
    const start = form.getValues('proposedStart');
    if (start !== null && toWallClock(new Date(start), timeZone).date !== request.date) {
      form.setValue('proposedStart', null);
    }
  }, [form, request.date, timeZone]);

  function finishReview(): void {
    setPricedVersion(request.version);
    setIsReviewing(false);
  }

  const write = useFormWrite(form, {
    id: getOfferWriteId(request.id),
    label,
    successMessage: t(editedOffer ? 'form.updated' : 'form.sent'),
    send: async (terms, idempotencyKey) => {
      const offerInput = { ...terms, requestVersion: pricedVersion };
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
    onError: (error) => setIsReviewing(getErrorCode(error) === 'request_changed'),
  });
  const isSaving = write.isRunning || write.hasSucceeded;

  return (
    <>
      {request.version > pricedVersion && !isSaving && (
        <RequestChangeNotice onReview={() => setIsReviewing(true)} />
      )}
      <OfferFields
        key={request.date}
        form={form}
        request={request}
        options={options}
        isPrefilled={isPrefilled}
      />
      <ScreenFooter>
        <OfferTotal control={control} timeZone={timeZone} />
        <Button
          label={label}
          isLoading={isSaving}
          onPress={() => guardOnline(t('offline'), write.run)}
          className="flex-1"
        />
      </ScreenFooter>
      {isReviewing && <RequestDetailsSheet request={request} onClose={finishReview} />}
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaving={isSaving} />
    </>
  );
}
