import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { api, LIMITS, useFormWrite, type CodeReceipt, type WriteHandle } from '@/api';
import { goBack } from '@/utils/navigation';
import { createRequiredTextSchema } from '@/utils/validation';

export type EmailChallenge = CodeReceipt & { email: string };

const schema = z.object({
  email: createRequiredTextSchema(LIMITS.EmailChangeCodesInput.email),
  /** Null until the codes are sent. */
  challenge: z.nullable(z.custom<EmailChallenge>()),
  currentCode: z.string(),
  newCode: z.string(),
});

export type EmailChange = {
  form: UseFormReturn<z.infer<typeof schema>>;
  codesRequest: WriteHandle<void>;
  confirmation: WriteHandle<void>;
  /** Clears both codes. Null returns to the address step. */
  setChallenge: (challenge: EmailChallenge | null) => void;
};

/** Both steps share one form, so that a reopened screen restores the step whose write failed. */
export function useEmailChange(): EmailChange {
  const { t } = useTranslation('settings');
  const [sendCodes] = api.useSendEmailChangeCodesMutation();
  const [changeEmail] = api.useChangeEmailMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', challenge: null, currentCode: '', newCode: '' },
    mode: 'onChange',
  });

  function setChallenge(challenge: EmailChallenge | null): void {
    form.setValue('challenge', challenge);
    form.setValue('currentCode', '');
    form.setValue('newCode', '');
    form.clearErrors(['currentCode', 'newCode']);
  }

  const codesRequest = useFormWrite(form, {
    id: 'accountEmailCodes',
    label: t('email.sendCodes'),
    send: async (values, idempotencyKey) => {
      const email = values.email.trim();
      const receipt = await sendCodes({
        emailChangeCodesInput: { email },
        'Idempotency-Key': idempotencyKey,
      }).unwrap();
      return { ...receipt, email };
    },
    onSuccess: setChallenge,
  });

  const confirmation = useFormWrite(form, {
    id: 'accountEmail',
    label: t('email.title'),
    successMessage: t('email.changed'),
    send: async ({ challenge, currentCode, newCode }) => {
      if (!challenge) throw new Error('The email change was confirmed with challenge=null.');
      const { challengeId, email } = challenge;
      await changeEmail({
        emailChangeInput: { challengeId, email, currentCode, newCode },
      }).unwrap();
    },
    onSuccess: goBack,
    onError: () => {
      if (form.getFieldState('email').invalid) setChallenge(null);
    },
  });

  return { form, codesRequest, confirmation, setChallenge };
}
