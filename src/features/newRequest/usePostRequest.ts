import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { api, isApiError, useAction, useFormSubmit, type ClientRequest } from '@/api';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';
import { useToast } from '@/store';

import { toRequestInput, type ValidDraft } from './draft';
import type { DraftStorage } from './draftStorage';
import { findIncompleteStepIndex } from './steps';
import type { DraftPhotos } from './useDraftPhotos';
import type { RequestForm } from './validation';

const FIELD_ALIASES = { lat: 'position', lng: 'position', photoIds: 'photos' } as const;

/** Uploads the photos, creates the request and opens it. A field error opens its step instead. */
export function usePostRequest(
  form: RequestForm,
  storage: DraftStorage,
  photos: DraftPhotos,
): [postRequest: () => Promise<void>, isPosting: boolean] {
  const { t } = useTranslation('newRequest');
  const navigation = useNavigation();
  const showToast = useToast();
  const askForPermission = useNotificationPrompt();
  const [createRequest] = api.useCreateRequestMutation();

  async function storeIdempotencyKey(body: string): Promise<string> {
    const lastSubmission = form.getValues('lastSubmission');
    const idempotencyKey =
      lastSubmission?.body === body ? lastSubmission.idempotencyKey : randomUUID();
    form.setValue('lastSubmission', { body, idempotencyKey });
    await storage.saveDraft();
    return idempotencyKey;
  }

  /** Resolves to null when a photo failed to upload. */
  async function sendDraft(draft: ValidDraft): Promise<ClientRequest | null> {
    if (!(await photos.uploadRemainingPhotos())) return null;
    const requestInput = toRequestInput({ ...draft, photos: form.getValues('photos') });
    const idempotencyKey = await storeIdempotencyKey(JSON.stringify(requestInput));
    return createRequest({ requestInput, 'Idempotency-Key': idempotencyKey }).unwrap();
  }

  async function postDraft(draft: ValidDraft): Promise<void> {
    const request = await sendDraft(draft).catch((error: unknown) => {
      // The server erases an unused upload after 24 hours.
      if (!isApiError(error) || error.fields.photoIds !== 'upload_missing') throw error;
      photos.resetUploads();
      return sendDraft(draft);
    });
    if (!request) return showToast(t('upload.notPosted'), 'error');
    await storage.deleteDraft();
    showToast(t('posted'));
    if (!navigation.isFocused()) return;
    router.replace(`/requests/${request.id}`);
    void askForPermission();
  }

  const submitForm = useFormSubmit(form, postDraft, FIELD_ALIASES);

  return useAction(async () => {
    await submitForm();
    const stepIndex = findIncompleteStepIndex((name) => form.getFieldState(name).invalid);
    form.setValue('stepIndex', stepIndex);
  });
}
