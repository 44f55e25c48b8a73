import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CancellationReason } from '@/api';
import { RadioGroup, Text } from '@/components';

import { usePartyRole } from '../usePartyRole';

import { PRE_START_REASONS, type PostStartReason } from './reasonCodes';

type ReasonFieldProps = {
  value: CancellationReason | null;
  onChange: (code: CancellationReason | null) => void;
};

export function PreStartReasons({ value, onChange }: ReasonFieldProps): ReactElement {
  const { t } = useTranslation('appointments');
  return (
    <View>
      <Text variant="label">{t('cancel.reason')}</Text>
      <RadioGroup
        accessibilityLabel={t('cancel.reason')}
        options={PRE_START_REASONS.map((code) => ({ value: code, label: t(`reasons.${code}`) }))}
        value={value}
        onSelect={(code) => onChange(value === code ? null : code)}
      />
    </View>
  );
}

type PostStartReasonsProps = ReasonFieldProps & { codes: readonly PostStartReason[] };

export function PostStartReasons({ codes, value, onChange }: PostStartReasonsProps): ReactElement {
  const { t } = useTranslation('disputes');
  const role = usePartyRole();
  return (
    <RadioGroup
      accessibilityLabel={t('question.title')}
      options={codes.map((code) => ({ value: code, label: t(`answers.${role}.${code}`) }))}
      value={value}
      onSelect={onChange}
    />
  );
}
