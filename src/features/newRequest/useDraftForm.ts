import type { RequestDraft } from './draft';
import { useDraftPhotos, type DraftPhotos } from './useDraftPhotos';
import { useDraftStorage, type DraftStorage } from './useDraftStorage';
import { usePostRequest } from './usePostRequest';
import { useRequestForm } from './useRequestForm';
import type { RequestForm } from './validation';

export type DraftFormOptions = {
  draftKey: string;
  initialDraft: RequestDraft;
  /** Whether `initialDraft` was read from storage. */
  isRestored: boolean;
  /** Called when neither the POST nor the lookup after it got a response. */
  onOutcomeUnknown: (draft: RequestDraft) => void;
};

export type DraftForm = {
  form: RequestForm;
  storage: DraftStorage;
  draftPhotos: DraftPhotos;
  postRequest: () => Promise<void>;
  /** Stays true after a success, while the screen is leaving. */
  isPosting: boolean;
};

/** The form of a new request, stored as a draft until it is posted. */
export function useDraftForm({
  draftKey,
  initialDraft,
  isRestored,
  onOutcomeUnknown,
}: DraftFormOptions): DraftForm {
  const form = useRequestForm(initialDraft);
  const storage = useDraftStorage(form, draftKey, isRestored);
  const draftPhotos = useDraftPhotos(form);
  const post = usePostRequest({ form, storage, photos: draftPhotos, onOutcomeUnknown });
  const isPosting = post.isRunning || post.hasSucceeded;
  return { form, storage, draftPhotos, postRequest: post.run, isPosting };
}
