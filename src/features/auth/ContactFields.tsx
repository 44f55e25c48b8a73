import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { LIMITS } from '@/api';
import { FormTextField } from '@/components';
import { createRequiredTextSchema } from '@/utils/validation';

export const contactSchema = z.object({
  displayName: createRequiredTextSchema(LIMITS.SignUpInput.displayName),
  phone: createRequiredTextSchema(LIMITS.SignUpInput.phone),
});

type ContactFieldsProps = { isProfessional: boolean; isNameLocked?: boolean; onSubmit: () => void };

/** The name and phone fields of sign-up and of the account form. Needs a FormProvider. */
export function ContactFields({
  isProfessional,
  isNameLocked = false,
  onSubmit,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const { control, setFocus } = useFormContext<z.infer<typeof contactSchema>>();
  const role = isProfessional ? 'professional' : 'client';
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('contact.name')}
        hint={isNameLocked ? t('errors:fields.name_locked') : t(`contact.nameHint.${role}`)}
        editable={!isNameLocked}
        icon={isNameLocked ? 'lock-outline' : 'account-outline'}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('contact.phone')}
        hint={t(`contact.phoneHint.${role}`)}
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
