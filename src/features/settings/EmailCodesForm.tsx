import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  getFieldErrorMessage,
  isApiError,
  useErrorToast,
  useWrite,
  type ApiError,
  type CodeReceipt,
} from '@/api';
import {
  Button,
  FieldError,
  ScreenFooter,
  ScreenScrollView,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { CODE_LENGTH, CodeInput } from '@/features/auth/CodeInput';
import { ResendButton } from '@/features/auth/ResendButton';
import { useCountdown } from '@/features/auth/useCountdown';
import { useAccount } from '@/store';
import { goBack } from '@/utils/navigation';

export type EmailChallenge = CodeReceipt & { email: string };

const CODE_FIELDS = ['currentCode', 'newCode'] as const;
const EMPTY_CODES = { currentCode: '', newCode: '' };

type EmailCodesFormProps = {
  challenge: EmailChallenge;
  onResend: (challenge: EmailChallenge) => void;
  /** Returns to the address field, with the server's `error` if it rejected the address. */
  onEditAddress: (error?: unknown) => void;
};

export function EmailCodesForm({
  challenge,
  onResend,
  onEditAddress,
}: EmailCodesFormProps): ReactElement {
  const { t } = useTranslation('settings');
  const { email, challengeId } = challenge;
  const showErrorToast = useErrorToast();
  // The account has the new address before this screen has closed.
  const [addresses] = useState({ currentCode: useAccount().email, newCode: email });
  const [codes, setCodes] = useState(EMPTY_CODES);
  const [fieldErrors, setFieldErrors] = useState<Partial<ApiError['fields']>>({});
  const [resendSeconds, restartCountdown] = useCountdown(challenge.resendAfterSeconds);
  const [sendCodes] = api.useSendEmailChangeCodesMutation();
  const [changeEmail] = api.useChangeEmailMutation();

  const change = useWrite({
    id: 'accountEmail',
    label: t('email.title'),
    successMessage: t('email.changed'),
    send: () => changeEmail({ emailChangeInput: { challengeId, email, ...codes } }).unwrap(),
    onSuccess: goBack,
    onError: (error) => {
      const fields = isApiError(error) ? error.fields : {};
      if (fields.email) onEditAddress(error);
      else if (CODE_FIELDS.some((name) => fields[name])) setFieldErrors(fields);
      else showErrorToast(error);
    },
  });

  const resend = useWrite({
    label: t('email.resend'),
    successMessage: t('email.resent'),
    send: (_: void, idempotencyKey) =>
      sendCodes({
        emailChangeCodesInput: { email, challengeId },
        'Idempotency-Key': idempotencyKey,
      }).unwrap(),
    onSuccess: (receipt) => {
      onResend({ ...receipt, email });
      restartCountdown(receipt.resendAfterSeconds);
      setCodes(EMPTY_CODES);
      setFieldErrors({});
    },
  });

  const isSaving = change.isRunning || change.hasSucceeded;
  return (
    <>
      <ScreenScrollView>
        <Text role="heading" variant="title">
          {t('email.codesTitle')}
        </Text>
        {CODE_FIELDS.map((name) => (
          <View key={name} className="mb-1 gap-2">
            <View>
              <Text color="textSecondary">{t(`email.${name}`)}</Text>
              <Text variant="subheading">{addresses[name]}</Text>
            </View>
            <CodeInput
              label={t(`email.${name}`)}
              autoFocus={name === 'currentCode'}
              value={codes[name]}
              hasError={fieldErrors[name] !== undefined}
              onChange={(code) => {
                setCodes((previous) => ({ ...previous, [name]: code }));
                setFieldErrors((previous) => ({ ...previous, [name]: undefined }));
              }}
            />
            <FieldError message={fieldErrors[name] && getFieldErrorMessage(fieldErrors[name])} />
          </View>
        ))}
        <View>
          <ResendButton
            label={t('email.resend')}
            remainingSeconds={resendSeconds}
            isLoading={resend.isRunning}
            onPress={() => resend.run()}
          />
          <Button
            variant="text"
            size="small"
            label={t('email.editAddress')}
            onPress={() => onEditAddress()}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('email.confirm')}
          isLoading={isSaving}
          isDisabled={CODE_FIELDS.some((name) => codes[name].length < CODE_LENGTH)}
          onPress={() => change.run()}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty isSaving={isSaving} />
    </>
  );
}
