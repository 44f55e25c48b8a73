import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useRef, useState } from 'react';

import { readStoredJson, useAccount, writeStoredJson } from '@/store';

import { getDraftKey, type MessageDraft } from './draftStorage';

type MessageDraftHandle = {
  draft: MessageDraft;
  updateDraft: (changes: Partial<MessageDraft>) => void;
  /** Empties the draft and returns what it held. A second call before a render returns null. */
  takeDraft: () => MessageDraft | null;
};

const EMPTY_DRAFT: MessageDraft = { text: '' };

export function isEmptyDraft({ text, photoFileName }: MessageDraft): boolean {
  return text.trim() === '' && !photoFileName;
}

/** Stores what is typed in a conversation on each change, until it is sent. */
export function useMessageDraft(conversationId: string): MessageDraftHandle {
  const key = getDraftKey(useAccount().id, conversationId);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const latestDraft = useRef(draft);

  useEffect(() => {
    void readStoredJson<MessageDraft>(key).then((storedDraft) => {
      if (!storedDraft || latestDraft.current !== EMPTY_DRAFT) return;
      latestDraft.current = storedDraft;
      setDraft(storedDraft);
    });
  }, [key]);

  function updateDraft(changes: Partial<MessageDraft>): void {
    const next = { ...latestDraft.current, ...changes };
    latestDraft.current = next;
    setDraft(next);
    void (isEmptyDraft(next) ? AsyncStorage.removeItem(key) : writeStoredJson(key, next));
  }

  function takeDraft(): MessageDraft | null {
    const current = latestDraft.current;
    if (isEmptyDraft(current)) return null;
    updateDraft({ text: '', photoFileName: undefined });
    return current;
  }

  return { draft, updateDraft, takeDraft };
}
