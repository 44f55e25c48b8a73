/** Sends messages as writes, one at a time in each conversation, so that they keep their order. */
import { api, hasUnknownOutcome, isApiError } from '@/api';
import { uploadFile } from '@/features/uploads/uploadFile';
import { i18n } from '@/i18n';
import type { AppThunk } from '@/store';
import type { RootState } from '@/store/store';
import {
  unsentMessageRemoved,
  unsentMessageSaved,
  type UnsentMessage,
} from '@/store/unsentMessages';
import { selectWrite, startWrite, writeRemoved } from '@/store/writes';

import { addToHistory } from './historyCache';

type FailureStatus = 'unconfirmed' | 'failed';

/**
 * `error` is that of the message's write, and undefined after a restart. Without a response that
 * rejects the message, the server may have it.
 */
export function getFailureStatus(error: unknown): FailureStatus {
  return error === undefined || hasUnknownOutcome(error) ? 'unconfirmed' : 'failed';
}

/** Returns the status of the conversation's oldest failed message, or null if it has none. */
export function selectFailureStatus(
  state: RootState,
  conversationId: string,
): FailureStatus | null {
  for (const message of state.unsentMessages) {
    const write = selectWrite(state, message.idempotencyKey);
    if (message.conversationId === conversationId && write?.status !== 'running') {
      return getFailureStatus(write?.error);
    }
  }
  return null;
}

export function removeUnsentMessage(message: UnsentMessage): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(unsentMessageRemoved(message.idempotencyKey));
    dispatch(writeRemoved(message.idempotencyKey));
    if (message.photoFileName) await adapters.files.deleteDraftFile(message.photoFileName);
  };
}

function uploadPhoto(fileName: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { adapters: { files } }) => {
    return (await dispatch(uploadFile(files.getDraftFileUri(fileName), 'message'))).id;
  };
}

function deliverMessage(idempotencyKey: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const findMessage = (): UnsentMessage | undefined =>
      getState().unsentMessages.find((other) => other.idempotencyKey === idempotencyKey);
    const message = findMessage();
    if (!message) return;
    const { conversationId, text, quickReply, photoFileName } = message;
    let { photoId } = message;
    if (photoFileName && !photoId) {
      photoId = await dispatch(uploadPhoto(photoFileName));
      // The account can sign out during the upload.
      if (!findMessage()) return;
      dispatch(unsentMessageSaved({ ...message, photoId }));
    }
    const request = api.endpoints.sendMessage.initiate(
      {
        conversationId,
        messageInput: { text, photoId, quickReply },
        'Idempotency-Key': idempotencyKey,
      },
      { track: false },
    );
    try {
      dispatch(addToHistory(conversationId, [await dispatch(request).unwrap()]));
    } catch (error) {
      // The server erases an unused upload after a day, so the next attempt uploads it again.
      const isUploadErased = isApiError(error) && error.fields.photoId === 'upload_missing';
      if (isUploadErased) dispatch(unsentMessageSaved({ ...message, photoId: undefined }));
      throw error;
    }
    await dispatch(removeUnsentMessage(message));
  };
}

/** Sends `message`, or retries it. `pathname` is the route that shows its status. */
export function sendMessage(message: UnsentMessage, pathname: string): AppThunk<void> {
  return (dispatch, getState) => {
    const id = message.idempotencyKey;
    if (selectWrite(getState(), id)?.status === 'running') return;
    dispatch(unsentMessageSaved(message));
    void dispatch(
      startWrite({
        id,
        label: i18n.t('messages:composer.writeLabel'),
        pathname,
        queueName: `conversation:${message.conversationId}`,
        send: () => dispatch(deliverMessage(id)),
      }),
    );
  };
}
