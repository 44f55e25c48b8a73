import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CancellationReason } from '@/api';
import { Chip, getSelectionClasses, Icon, Text } from '@/components';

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
        <Pressable
          key={code}
          role="radio"
          aria-checked={value === code}
          onPress={() => onChange(code)}
          className={`min-h-12 flex-row items-center gap-3 rounded-card border px-3 py-2 active:opacity-70 ${getSelectionClasses(value === code)}`}
        >
          <Icon name={value === code ? 'radiobox-marked' : 'radiobox-blank'} />
          <Text variant="label" className="flex-1">
            {t(`answers.${role}.${code}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
