import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite, type DecisionInput, type DecisionReason, type ModeratedUser } from '@/api';
import {
  Button,
  ConfirmDialog,
  useHasLargeText,
  useOpenSheet,
  type ButtonProps,
} from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';

import { ReasonSheet } from './ReasonSheet';

function DecisionButton(props: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>): ReactElement {
  const basis = useHasLargeText() ? 'basis-full' : 'basis-2/5';
  return <Button {...props} size="small" className={`grow ${basis}`} />;
}

type ConfirmedDecisionButtonProps = {
  decision: 'verify' | 'keep' | 'close' | 'handle' | 'dismiss' | 'restore' | 'lift';
  variant: ButtonProps['variant'];
  /** The person whom the decision affects. */
  name: string;
  onDecide: () => Promise<unknown>;
};

/** Requires confirmation, because after a decision the next card's buttons take the same position. */
export function ConfirmedDecisionButton({
  decision,
  variant,
  name,
  onDecide,
}: ConfirmedDecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`decisions.${decision}.label`);
  const write = useWrite({
    label,
    successMessage: t(`decisions.${decision}.done`),
    send: onDecide,
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <DecisionButton variant={variant} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title={t(`decisions.${decision}.title`)}
          message={t(`decisions.${decision}.message`, { name })}
          confirmLabel={label}
          isLoading={write.isRunning}
          onConfirm={write.run}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type ReasonedDecisionButtonProps = {
  decision: 'reject' | 'rejectAndSuspend' | 'hide' | 'suspend' | 'withdraw';
  variant: ButtonProps['variant'];
  recipient: Pick<ModeratedUser, 'displayName' | 'language'>;
  presets: DecisionReason[];
  onDecide: (decisionInput: DecisionInput) => Promise<unknown>;
};

/** Opens a `ReasonSheet`, whose reason is sent to `recipient`. */
export function ReasonedDecisionButton({
  decision,
  variant,
  recipient,
  presets,
  onDecide,
}: ReasonedDecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const isSameLanguage = useLanguage() === recipient.language;
  const openSheet = useOpenSheet();
  const label = t(`decisions.${decision}.label`);

  function renderSheet(onClose: () => void): ReactElement {
    return (
      <ReasonSheet
        isDestructive
        title={t(`decisions.${decision}.title`)}
        message={t(`decisions.${decision}.message`, { name: recipient.displayName })}
        presets={presets}
        detailsHint={
          isSameLanguage
            ? undefined
            : t('reason.otherLanguage', { language: LANGUAGE_NAMES[recipient.language] })
        }
        submitLabel={label}
        successMessage={t(`decisions.${decision}.done`)}
        onSubmit={onDecide}
        onClose={onClose}
      />
    );
  }

  return <DecisionButton variant={variant} label={label} onPress={() => openSheet(renderSheet)} />;
}
