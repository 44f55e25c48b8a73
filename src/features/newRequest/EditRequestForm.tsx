import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useFormWrite, useOnlineGuard, type ClientRequest } from '@/api';
import {
  Button,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { goBack } from '@/utils/navigation';

import { createEditDraft, hasEdits, toRequestInput } from './draft';
import { RequestSections, SECTIONS, type Section } from './RequestSections';
import { useEditedPhotos } from './useEditedPhotos';
import { FIELD_ALIASES, showIncompleteStep, useRequestForm } from './useRequestForm';

type EditRequestFormProps = { request: ClientRequest; section?: Section; onAmend: () => void };

/** Changes any value of a request that has no offers. */
export function EditRequestForm({ request, section, onAmend }: EditRequestFormProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'errors']);
  const guardOnline = useOnlineGuard();
  const [initialDraft] = useState(() =>
    createEditDraft(request, SECTIONS.find((name) => name === section) ?? 'review'),
  );
  const form = useRequestForm(initialDraft);
  const photos = useEditedPhotos(form);
  const isDirty = useWatch({
    control: form.control,
    compute: (draft) => hasEdits(draft, initialDraft),
  });
  const [updateRequest] = api.useUpdateRequestMutation();
  const save = useFormWrite(form, {
    id: `request:${request.id}`,
    label: t('edit.save'),
    successMessage: t('edit.done'),
    fieldAliases: FIELD_ALIASES,
    send: async (draft, idempotencyKey) => {
      const requestUpdate = {
        ...toRequestInput(draft),
        addressDetails: draft.location.addressDetails || null,
        photoIds: await photos.uploadPhotos(),
      };
      return updateRequest({
        requestId: request.id,
        requestUpdate,
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
    },
    onSuccess: goBack,
    onError: () => showIncompleteStep(form),
    onInvalid: () => showIncompleteStep(form),
  });
  const isSaving = save.isRunning || save.hasSucceeded;

  return (
    <>
      <UnsavedChangesGuard isDirty={isDirty} isSaving={isSaving} />
      <ScreenScrollView>
        {request.actions.includes('amend') ? (
          <Notice tone="info" icon="tag-outline" message={t('errors:codes.request_has_offers')}>
            <Button variant="secondary" size="small" label={t('amend.action')} onPress={onAmend} />
          </Notice>
        ) : (
          <Text color="textSecondary">{t('edit.hint')}</Text>
        )}
        <View pointerEvents={isSaving ? 'none' : 'auto'} className="gap-3">
          <RequestSections form={form} draftPhotos={photos} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('edit.save')}
          isDisabled={!isDirty}
          isLoading={isSaving}
          onPress={() => guardOnline(t('errors:codes.offline'), save.run)}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
