import type { ClientRequest, RequestUpdate } from '@/api';
import { normalizeText } from '@/utils/text';

/**
 * Appends `note` and `photoIds` to those of `request`, which another device may have extended.
 * After a lost response `request` can already have them, and a retry must send the same body.
 */
export function toAmendmentUpdate(
  request: Pick<ClientRequest, 'notes' | 'photos'>,
  note: string,
  photoIds: string[],
): RequestUpdate {
  const text = normalizeText(note);
  const isNewNote = text !== '' && !request.notes.includes(text);
  return {
    notes: isNewNote ? [...request.notes, text] : request.notes,
    photoIds: [...new Set([...request.photos.map(({ id }) => id), ...photoIds])],
  };
}
