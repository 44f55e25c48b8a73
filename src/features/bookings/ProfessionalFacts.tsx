import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalSummary } from '@/api';
import { Icon, Text, type IconName } from '@/components';
import { useFormatters } from '@/i18n';

// Below this share of clients who paid the agreed price, the record is a warning.
const MIN_RELIABLE_SHARE = 0.8;

type FactProps = { icon: IconName; text: string; isWarning?: boolean };

function Fact({ icon, text, isWarning = false }: FactProps): ReactElement {
  const color = isWarning ? 'warning' : 'textSecondary';
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={isWarning ? 'alert-circle-outline' : icon} size={14} isInline color={color} />
      <Text variant={isWarning ? 'captionBold' : 'caption'} color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** The price record and the spoken languages. Renders nothing without either. */
export function ProfessionalFacts({
  professional,
}: {
  professional: ProfessionalSummary;
}): ReactElement | null {
  const { t } = useTranslation('professionals');
  const { formatLanguages } = useFormatters();
  const { priceRecord, spokenLanguages } = professional;
  if (priceRecord === null && spokenLanguages.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      {priceRecord && (
        <Fact
          icon="check"
          text={t('priceRecord', priceRecord)}
          isWarning={priceRecord.keptCount / priceRecord.answerCount < MIN_RELIABLE_SHARE}
        />
      )}
      {spokenLanguages.length > 0 && (
        <Fact icon="translate" text={formatLanguages(spokenLanguages)} />
      )}
    </View>
  );
}
