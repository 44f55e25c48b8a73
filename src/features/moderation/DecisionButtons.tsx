import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite, type DecisionInput, type DecisionReason, type ModeratedUser } from '@/api';
import {
  ActionRow,
  Button,
  ConfirmDialog,
  useHasLargeText,
  useOpenSheet,
  type ButtonProps,
  type IconName,
} from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';

import { ReasonSheet } from './ReasonSheet';

/** A button on a card, or a quiet row with an icon. */
export type Appearance = ButtonProps['variant'] | { icon: IconName; isDestructive?: boolean };

type DecisionButtonProps = { appearance: Appearance; label: string; onPress: () => void };

function DecisionButton({ appearance, ...props }: DecisionButtonProps): ReactElement {
  const basis = useHasLargeText() ? 'basis-full' : 'basis-2/5';
  if (typeof appearance === 'object') return <ActionRow {...appearance} {...props} />;
  return <Button {...props} variant={appearance} size="small" className={`grow ${basis}`} />;
}

type ConfirmedDecisionButtonProps = {
  decision: 'verify' | 'keep' | 'close' | 'handle' | 'dismiss' | 'restore' | 'lift';
  appearance: Appearance;
  /** The person whom the decision affects. */
  name: string;
  onDecide: (idempotencyKey: string) => Promise<unknown>;
};

/** Requires confirmation, because after a decision the next card's buttons take the same position. */
export function ConfirmedDecisionButton({
  decision,
  appearance,
  name,
  onDecide,
}: ConfirmedDecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`decisions.${decision}.label`);
  const write = useWrite({
    label,
    successMessage: t(`decisions.${decision}.done`),
    send: (_input: void, idempotencyKey) => onDecide(idempotencyKey),
    onSuccess: () => setIsOpen(false),
  });

  return (
    <>
      <DecisionButton appearance={appearance} label={label} onPress={() => setIsOpen(true)} />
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
  /** The id of the report or account that the decision is about. */
  subjectId: string;
  appearance: Appearance;
  recipient: Pick<ModeratedUser, 'displayName' | 'language'>;
  presets: DecisionReason[];
  onDecide: (decisionInput: DecisionInput, idempotencyKey: string) => Promise<unknown>;
};

/** Opens a `ReasonSheet`, whose reason is sent to `recipient`. */
export function ReasonedDecisionButton({
  decision,
  subjectId,
  appearance,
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
        writeId={`decision:${decision}:${subjectId}`}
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

  return (
    <DecisionButton appearance={appearance} label={label} onPress={() => openSheet(renderSheet)} />
  );
}
