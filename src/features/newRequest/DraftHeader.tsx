import type { ReactElement } from 'react';

import { Header, UnsavedChangesGuard } from '@/components';

import { DiscardDraftButton } from './DiscardDraftButton';
import type { DraftForm } from './useDraftForm';

type DraftHeaderProps = Pick<DraftForm, 'storage' | 'isPosting'> & { title: string };

/** Closes the form or discards its draft. Closing needs a confirmation if the last save failed. */
export function DraftHeader({ title, storage, isPosting }: DraftHeaderProps): ReactElement {
  const canDiscard = storage.status === 'saved' && !isPosting;
  return (
    <>
      <Header
        title={title}
        navigation="close"
        action={canDiscard && <DiscardDraftButton onDiscard={storage.deleteDraft} />}
      />
      <UnsavedChangesGuard isDirty={storage.status === 'failed'} isSaving={isPosting} />
    </>
  );
}
