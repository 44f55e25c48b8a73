import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api, isApiError, useFormWrite, type ClientRequest, type WriteHandle } from '@/api';
import { useNotificationPrompt } from '@/features/notifications/useNotificationPrompt';
import { useAppDispatch } from '@/store';
import { writeRemoved } from '@/store/writes';

import { toRequestInput, type RequestDraft, type ValidDraft } from './draft';
import { findPostedRequest, getPostWriteId } from './submission';
import type { DraftPhotos } from './useDraftPhotos';
import type { DraftStorage } from './useDraftStorage';
import { FIELD_ALIASES, showIncompleteStep } from './useRequestForm';
import type { RequestForm } from './validation';

type PostRequestOptions = {
  form: RequestForm;
  storage: DraftStorage;
  photos: DraftPhotos;
  onOutcomeUnknown: (draft: RequestDraft) => void;
};

/** Uploads the photos, creates the request and opens it. A field error opens its step instead. */
export function usePostRequest({
  form,
  storage,
  photos,
  onOutcomeUnknown,
}: PostRequestOptions): WriteHandle<void> {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const askForPermission = useNotificationPrompt();
  const [createRequest] = api.useCreateRequestMutation();
  const writeId = getPostWriteId(form.getValues());

  // The stored draft is newer than the values that a failed write would resend or restore.
  useEffect(() => void dispatch(writeRemoved(writeId)), [dispatch, writeId]);

  function saveSubmission(submission: RequestDraft['submission']): Promise<void> {
    form.setValue('submission', submission);
    return storage.saveDraft();
  }

  async function uploadPhotos(): Promise<void> {
    const errors: unknown[] = [];
    // Sequential: on a slow connection, parallel uploads would all reach the timeout together.
    for (const photo of form.getValues('photos')) {
      await photos.uploadPhoto(photo).catch((error: unknown) => errors.push(error));
      await storage.saveDraft();
    }
    if (errors.length === 0) return;
    await saveSubmission(null);
    throw errors[0];
  }

  async function sendDraft(draft: ValidDraft, idempotencyKey: string): Promise<ClientRequest> {
    await saveSubmission({});
    await uploadPhotos();
    const requestInput = toRequestInput({ ...draft, photos: form.getValues('photos') });
    try {
      return await createRequest({ requestInput, 'Idempotency-Key': idempotencyKey }).unwrap();
    } catch (error) {
      const request = await dispatch(findPostedRequest(draft));
      if (request) return request;
      await saveSubmission(null);
      throw error;
    }
  }

  async function postDraft(draft: ValidDraft, idempotencyKey: string): Promise<ClientRequest> {
    const request = await sendDraft(draft, idempotencyKey).catch((error: unknown) => {
      // The server erases an unused upload after 24 hours.
      if (!isApiError(error) || error.fields.photoIds !== 'upload_missing') throw error;
      photos.resetUploads();
      return sendDraft(draft, idempotencyKey);
    });
    await storage.deleteDraft();
    return request;
  }

  return useFormWrite(form, {
    id: writeId,
    label: t('post'),
    successMessage: t('posted'),
    fieldAliases: FIELD_ALIASES,
    send: postDraft,
    onSuccess: (request) => {
      router.replace(`/requests/${request.id}`);
      void askForPermission();
    },
    onError: () => {
      if (form.getValues('submission')) onOutcomeUnknown(form.getValues());
      else showIncompleteStep(form);
    },
    onInvalid: () => showIncompleteStep(form),
  });
}
