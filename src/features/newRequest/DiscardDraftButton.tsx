import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/api';
import { ConfirmDialog, IconButton } from '@/components';
import { goBack } from '@/utils/navigation';

export function DiscardDraftButton({
  onDiscard,
}: {
  onDiscard: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardDraft, isDiscarding] = useAction(async () => {
    await onDiscard();
    setIsConfirming(false);
    goBack();
  });
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={t('draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('draft.discardTitle')}
          message={t('draft.discardMessage')}
          confirmLabel={t('draft.confirmDiscard')}
          dismissLabel={t('common:unsavedChanges.keepEditing')}
          isLoading={isDiscarding}
          onConfirm={discardDraft}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
