import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow, OptionTile, Text } from '@/components';
import { useFormatters } from '@/i18n';

type AgreedPriceFieldProps = {
  priceCents: number;
  value: boolean | null;
  onChange: (value: boolean | null) => void;
};

/** An optional question: pressing the selected answer clears it. */
export function AgreedPriceField({
  priceCents,
  value,
  onChange,
}: AgreedPriceFieldProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatPrice } = useFormatters();
  return (
    <View className="gap-2">
      <View>
        <Text variant="subheading">{t('rating.price.question')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('rating.price.hint')}
        </Text>
      </View>
      <OptionRow accessibilityLabel={t('rating.price.question')}>
        {[true, false].map((answer) => (
          <OptionTile
            key={String(answer)}
            label={
              answer
                ? t('rating.price.yes', { price: formatPrice(priceCents) })
                : t('rating.price.no')
            }
            isSelected={value === answer}
            onPress={() => onChange(value === answer ? null : answer)}
          />
        ))}
      </OptionRow>
    </View>
  );
}
