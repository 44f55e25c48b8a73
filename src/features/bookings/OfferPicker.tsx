import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { Chip, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { useToast } from '@/store';

import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './offerRanking';

type OfferPickerProps = {
  offers: ReceivedOffer[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

/** Chooses the offers to compare. Past the maximum, a new choice replaces the last column. */
export function OfferPicker({ offers, selectedIds, onChange }: OfferPickerProps): ReactElement {
  const { t } = useTranslation('requests');
  const { formatPrice } = useFormatters();
  const showToast = useToast();

  function toggleOffer(offerId: string): void {
    if (!selectedIds.includes(offerId)) {
      onChange([...selectedIds.slice(0, MAX_COMPARED_COUNT - 1), offerId]);
    } else if (selectedIds.length > MIN_COMPARED_COUNT) {
      onChange(selectedIds.filter((id) => id !== offerId));
    } else {
      showToast(t('compare.minimum'), 'info');
    }
  }

  return (
    <View>
      <Text variant="caption" color="textSecondary">
        {t('compare.choose')}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
        <View className="flex-row gap-2 px-4">
          {offers.map(({ id, professional, priceCents }) => (
            <Chip
              key={id}
              role="checkbox"
              icon={selectedIds.includes(id) ? 'check' : 'plus'}
              label={`${professional.displayName.split(' ')[0]} · ${formatPrice(priceCents)}`}
              isSelected={selectedIds.includes(id)}
              onPress={() => toggleOffer(id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
