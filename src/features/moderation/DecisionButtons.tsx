import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, type ModeratedUser } from '@/api';
import {
  Button,
  ConfirmDialog,
  useHasLargeText,
  useOpenSheet,
  type ButtonProps,
} from '@/components';
import { LANGUAGE_NAMES, useLanguage } from '@/i18n';
import { useToast } from '@/store';

import type { ReasonCode } from './reasonCodes';
import { ReasonSheet } from './ReasonSheet';

function DecisionButton(props: Pick<ButtonProps, 'label' | 'variant' | 'onPress'>): ReactElement {
  const basis = useHasLargeText() ? 'basis-full' : 'basis-2/5';
  return <Button {...props} size="small" className={`grow ${basis}`} />;
}

type ConfirmedDecisionButtonProps = {
  decision: 'verify' | 'keep' | 'dismiss' | 'restore' | 'lift';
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
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [sendDecision, isSending] = useAction(async () => {
    await onDecide();
    showToast(t(`decisions.${decision}.done`));
    setIsOpen(false);
  });
  const label = t(`decisions.${decision}.label`);

  return (
    <>
      <DecisionButton variant={variant} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          title={t(`decisions.${decision}.title`)}
          message={t(`decisions.${decision}.message`, { name })}
          confirmLabel={label}
          isLoading={isSending}
          onConfirm={sendDecision}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type ReasonedDecisionButtonProps = {
  decision: 'reject' | 'rejectAndSuspend' | 'hide' | 'suspend';
  variant: ButtonProps['variant'];
  recipient: Pick<ModeratedUser, 'displayName' | 'language'>;
  presets: ReasonCode[];
  onDecide: (reason: string) => Promise<unknown>;
};

/** Asks for the reason that `recipient` is told, and writes its preset in their language. */
export function ReasonedDecisionButton({
  decision,
  variant,
  recipient,
  presets,
  onDecide,
}: ReasonedDecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const isSameLanguage = useLanguage() === recipient.language;
  const openSheet = useOpenSheet();
  const label = t(`decisions.${decision}.label`);

  async function sendDecision(preset: ReasonCode | undefined, details: string): Promise<void> {
    const presetText = preset ? t(`reasons.${preset}`, { lng: recipient.language }) : '';
    await onDecide(`${presetText}\n${details}`.trim());
    showToast(t(`decisions.${decision}.done`));
  }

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
        onSubmit={sendDecision}
        onClose={onClose}
      />
    );
  }

  return <DecisionButton variant={variant} label={label} onPress={() => openSheet(renderSheet)} />;
}
