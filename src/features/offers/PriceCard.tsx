import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { OfferOptions, ServiceType } from '@/api';
import { Card, Divider, FieldError, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';
import { useColors } from '@/theme';

import { DurationField } from './DurationField';
import type { OfferFormApi } from './offerSchema';

const PRICE_MAX_FONT_SCALE = 1.25;

type PriceCardProps = {
  control: OfferFormApi['control'];
  serviceType: ServiceType;
  usualPrice: OfferOptions['usualPrice'];
  /** Shown in place of a missing `usualPrice`. */
  hint: string;
};

export function PriceCard({
  control,
  serviceType,
  usualPrice,
  hint,
}: PriceCardProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatPrice } = useFormatters();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'price' });
  const [isFocused, setIsFocused] = useState(false);
  const hasLargeText = useHasLargeText();
  const hintAlignment = hasLargeText ? '' : 'text-right';
  const validUnderline = isFocused ? 'border-text' : 'border-transparent';
  return (
    <Card className="gap-1.5 px-3.5 pb-2 pt-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-36">
          <Text variant="caption" color="textSecondary" aria-hidden>
            {t('form.price')}
          </Text>
          <View
            className={`flex-row items-center gap-1.5 border-b-2 ${fieldState.invalid ? 'border-error' : validUnderline}`}
          >
            <Text variant="display" aria-hidden>
              €
            </Text>
            <TextInput
              ref={ref}
              value={value}
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              aria-label={t('form.priceInEuros')}
              placeholder="0"
              placeholderTextColor={colors.textSecondary}
              inputMode="decimal"
              autoComplete="off"
              selectTextOnFocus
              maxFontSizeMultiplier={PRICE_MAX_FONT_SCALE}
              className="min-h-11 w-0 grow p-0 font-extrabold text-[32px] text-text outline-none"
            />
          </View>
        </View>
        <View accessible className={hasLargeText ? 'basis-full' : 'grow basis-32'}>
          <Text variant="caption" color="textSecondary" className={hintAlignment}>
            {usualPrice ? t('form.usualPrice') : hint}
          </Text>
          {usualPrice && (
            <Text variant="label" className={hintAlignment}>
              {[...new Set([usualPrice.lowCents, usualPrice.highCents])].map(formatPrice).join('–')}
            </Text>
          )}
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
      <Divider />
      <DurationField control={control} serviceType={serviceType} />
    </Card>
  );
}
