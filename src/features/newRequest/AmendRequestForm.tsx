import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  getFieldErrorMessage,
  LIMITS,
  useErrorToast,
  useFailedWriteValues,
  useOnlineGuard,
  useWrite,
  type ClientRequest,
} from '@/api';
import {
  Button,
  Card,
  ScreenFooter,
  ScreenScrollView,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '@/components';
import { RequestText } from '@/features/requestDetails/RequestText';
import { goBack } from '@/utils/navigation';
import { countCharacters } from '@/utils/text';

import { toAmendmentUpdate } from './amendmentUpdate';
import { createEditDraft, type DraftPhoto } from './draft';
import { FailedUploads } from './FailedUploads';
import { PhotosField } from './PhotosField';
import { useEditedPhotos } from './useEditedPhotos';
import { useRequestForm } from './useRequestForm';

const { maxNoteLength } = LIMITS.updateRequest;

type Amendment = { note: string; photos: DraftPhoto[] };

type AmendRequestFormProps = { request: ClientRequest; opensPicker: boolean };

/** Adds a note or photos, and leaves what the offers have priced as it is. */
export function AmendRequestForm({ request, opensPicker }: AmendRequestFormProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'errors']);
  const guardOnline = useOnlineGuard();
  const showErrorToast = useErrorToast();
  const [source] = useState(request);
  const [note, setNote] = useState('');
  const form = useRequestForm(createEditDraft(source, 'what'));
  const photos = useEditedPhotos(form);
  const photoCount = useWatch({ control: form.control, name: 'photos' }).length;
  const noteLength = countCharacters(note);
  const isDirty = noteLength > 0 || photoCount > source.photos.length;
  const [updateRequest] = api.useUpdateRequestMutation();
  const writeId = `amendment:${source.id}`;
  const getFormValues = (): Amendment => ({ note, photos: form.getValues('photos') });
  const save = useWrite({
    id: writeId,
    label: t('amend.save'),
    successMessage: t('edit.done'),
    getFormValues,
    send: async (_input: void, idempotencyKey) =>
      updateRequest({
        requestId: source.id,
        requestUpdate: toAmendmentUpdate(request, note, await photos.uploadPhotos()),
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: goBack,
  });
  useFailedWriteValues(writeId, getFormValues, (amendment, error, idempotencyKey) => {
    save.setIdempotencyKey(idempotencyKey);
    setNote(amendment.note);
    form.setValue('photos', amendment.photos);
    showErrorToast(error);
  });
  const isSaving = save.isRunning || save.hasSucceeded;

  return (
    <>
      <UnsavedChangesGuard isDirty={isDirty} isSaving={isSaving} />
      <ScreenScrollView>
        {request.offerCount > 0 && <Text color="textSecondary">{t('amend.hint')}</Text>}
        <View pointerEvents={isSaving ? 'none' : 'auto'} className="gap-3">
          <FailedUploads form={form} draftPhotos={photos} />
          {(request.description !== '' || request.notes.length > 0) && (
            <Card>
              <RequestText request={request} />
            </Card>
          )}
          {source.notes.length < LIMITS.RequestUpdate.notes.maxItems && (
            <TextField
              multiline
              label={t('amend.note')}
              value={note}
              onChangeText={setNote}
              characterLimit={maxNoteLength}
              error={noteLength > maxNoteLength ? getFieldErrorMessage('too_long') : undefined}
            />
          )}
          <PhotosField
            form={form}
            draftPhotos={photos}
            fixedCount={source.photos.length}
            opensPicker={opensPicker}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('amend.save')}
          isDisabled={!isDirty || noteLength > maxNoteLength}
          isLoading={isSaving}
          onPress={() => guardOnline(t('errors:codes.offline'), save.run)}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}
