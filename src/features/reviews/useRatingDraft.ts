import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { getAccountStorageKey, readStoredJson, useAccount, writeStoredJson } from '@/store';

export type RatingDraft = { stars: number; text: string; paidAgreedPrice: boolean | null };

export type RatingDraftStorage = {
  /** Undefined while it is being read. */
  initialDraft: RatingDraft | undefined;
  saveDraft: (draft: RatingDraft) => Promise<void>;
  deleteDraft: () => Promise<void>;
};

const EMPTY_DRAFT: RatingDraft = { stars: 0, text: '', paidAgreedPrice: null };

/** Stores an appointment's unsent rating on the device until it is posted or the account signs out. */
export function useRatingDraft(appointmentId: string): RatingDraftStorage {
  const key = getAccountStorageKey(useAccount().id, `ratingDraft:${appointmentId}`);
  const [initialDraft, setInitialDraft] = useState<RatingDraft>();

  useEffect(() => {
    readStoredJson<RatingDraft>(key).then(
      (draft) => setInitialDraft(draft ?? EMPTY_DRAFT),
      () => setInitialDraft(EMPTY_DRAFT),
    );
  }, [key]);

  return {
    initialDraft,
    saveDraft: (draft) => writeStoredJson(key, draft),
    deleteDraft: () => AsyncStorage.removeItem(key),
  };
}
