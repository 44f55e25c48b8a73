import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { fontFamilies, radii, useColors } from '@/theme';

export const CODE_LENGTH = 6;

/** Keeps the digits of a pasted code, which may carry spaces, line breaks or hidden characters. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

type CodeInputProps = {
  hasError: boolean;
  onChange: (code: string) => void;
  ref: Ref<OtpInputRef>;
};

export function CodeInput({ hasError, onChange, ref }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const colors = useColors();
  return (
    <OtpInput
      ref={ref}
      numberOfDigits={CODE_LENGTH}
      focusColor={colors.text}
      textInputProps={{
        'aria-label': t('code.label'),
        // The library's own handler and length limit would reject a code pasted as "012 345".
        maxLength: undefined,
        onChangeText: (text) => onChange(extractCode(text)),
        // TalkBack skips a view whose opacity is 0, the library's value for this input on Android.
        style: Platform.select({ android: { opacity: 0.01 } }),
      }}
      theme={{
        containerStyle: { gap: 8 },
        pinCodeContainerStyle: {
          flex: 1,
          height: 58,
          borderRadius: radii.card,
          backgroundColor: colors.surface,
          borderColor: hasError ? colors.error : colors.neutralAccent,
        },
        pinCodeTextStyle: { color: colors.text, fontFamily: fontFamilies.extrabold, fontSize: 22 },
      }}
    />
  );
}
