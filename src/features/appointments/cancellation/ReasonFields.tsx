import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CancellationReason } from '@/api';
import { Chip, RadioRow, Text } from '@/components';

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
      <View
        role="radiogroup"
        aria-label={t('cancel.reason')}
        className="flex-row flex-wrap gap-x-2"
      >
        {PRE_START_REASONS.map((code) => (
          <Chip
            key={code}
            label={t(`reasons.${code}`)}
            isSelected={value === code}
            onPress={() => onChange(value === code ? null : code)}
          />
        ))}
      </View>
    </View>
  );
}

type PostStartReasonsProps = ReasonFieldProps & { codes: readonly PostStartReason[] };

export function PostStartReasons({ codes, value, onChange }: PostStartReasonsProps): ReactElement {
  const { t } = useTranslation('disputes');
  const role = usePartyRole();
  return (
    <View role="radiogroup" aria-label={t('question.title')} className="gap-2">
      {codes.map((code) => (
        <RadioRow
          key={code}
          label={t(`answers.${role}.${code}`)}
          isSelected={value === code}
          onPress={() => onChange(code)}
        />
      ))}
    </View>
  );
}
