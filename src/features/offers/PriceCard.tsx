import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OfferOptions, ServiceType } from '@/api';
import { Card, Divider, FieldError, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { DurationField } from './DurationField';
import type { OfferFormApi } from './offerSchema';
import { PriceInput } from './PriceInput';

type PriceCardProps = {
  control: OfferFormApi['control'];
  serviceType: ServiceType;
  usualPrice: OfferOptions['usualPrice'];
  /** Whether the price and duration come from an earlier offer. */
  isPrefilled: boolean;
};

export function PriceCard({
  control,
  serviceType,
  usualPrice,
  isPrefilled,
}: PriceCardProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatPriceRange } = useFormatters();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'price' });
  const hasLargeText = useHasLargeText();
  const hint = t(isPrefilled ? 'form.prefilledHint' : 'form.priceHint');
  // `form.priceHint` is too long for the column beside the input.
  const isHintBelow = hasLargeText || (!usualPrice && !isPrefilled);
  const hintAlignment = isHintBelow ? '' : 'text-right';
  return (
    <Card className="gap-1.5 px-3.5 pb-2 pt-3">
      <View className="flex-row flex-wrap items-center gap-x-3">
        <View className="grow basis-40">
          <Text variant="caption" color="textSecondary" aria-hidden>
            {t('form.price')}
          </Text>
          <PriceInput ref={ref} value={value} onChange={onChange} isInvalid={fieldState.invalid} />
        </View>
        <View accessible className={isHintBelow ? 'basis-full' : 'grow basis-28'}>
          <Text variant="caption" color="textSecondary" className={hintAlignment}>
            {usualPrice ? t('form.usualPrice') : hint}
          </Text>
          {usualPrice && (
            <Text variant="label" className={hintAlignment}>
              {formatPriceRange(usualPrice.lowCents, usualPrice.highCents)}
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
