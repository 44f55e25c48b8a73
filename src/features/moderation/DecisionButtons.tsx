import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/api';
import { Button, ConfirmDialog, type ButtonProps } from '@/components';
import { useToast } from '@/store';

import { ReasonSheet } from './ReasonSheet';

type ConfirmedDecisionButtonProps = {
  decision: 'verify' | 'keep' | 'dismiss' | 'restore' | 'lift';
  variant: ButtonProps['variant'];
  /** The person whom the decision affects. */
  name: string;
  onDecide: () => Promise<unknown>;
};

/** Asks first, because a decided card leaves the list and the next one moves under the finger. */
export function ConfirmedDecisionButton({
  decision,
  variant,
  name,
  onDecide,
}: ConfirmedDecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [decide, isDeciding] = useAction(async () => {
    await onDecide();
    showToast(t(`decisions.${decision}.done`));
    setIsOpen(false);
  });
  const label = t(`decisions.${decision}.label`);
  return (
    <>
      <Button
        size="small"
        variant={variant}
        label={label}
        onPress={() => setIsOpen(true)}
        className="grow basis-2/5"
      />
      {isOpen && (
        <ConfirmDialog
          title={t(`decisions.${decision}.title`)}
          message={t(`decisions.${decision}.message`, { name })}
          confirmLabel={label}
          isLoading={isDeciding}
          onConfirm={decide}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

type ReasonedDecisionButtonProps = Pick<ConfirmedDecisionButtonProps, 'variant' | 'name'> & {
  decision: 'reject' | 'rejectAndSuspend' | 'hide' | 'suspend';
  presets: string[];
  onDecide: (reason: string) => Promise<unknown>;
};

/** Asks for the reason that the affected person is told. */
export function ReasonedDecisionButton({
  decision,
  variant,
  name,
  presets,
  onDecide,
}: ReasonedDecisionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`decisions.${decision}.label`);

  async function decide(reason: string): Promise<void> {
    await onDecide(reason);
    showToast(t(`decisions.${decision}.done`));
  }

  return (
    <>
      <Button
        size="small"
        variant={variant}
        label={label}
        onPress={() => setIsOpen(true)}
        className="grow basis-2/5"
      />
      {isOpen && (
        <ReasonSheet
          isDestructive
          title={t(`decisions.${decision}.title`)}
          message={t(`decisions.${decision}.message`, { name })}
          presets={presets}
          submitLabel={label}
          onSubmit={decide}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
