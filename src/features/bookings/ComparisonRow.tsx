import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { Text } from '@/components';
import { getFirstName } from '@/utils/text';

type ComparisonRowProps = {
  label: string;
  offers: ReceivedOffer[];
  isStacked: boolean;
  renderCell: (offer: ReceivedOffer) => ReactNode;
};

/** A label above one cell for each offer: in columns, or stacked with the professional's name. */
export function ComparisonRow({
  label,
  offers,
  isStacked,
  renderCell,
}: ComparisonRowProps): ReactElement {
  return (
    <View>
      <View className="bg-surface-variant px-3 py-1">
        <Text role="heading" variant="captionBold" color="textSecondary">
          {label}
        </Text>
      </View>
      <View className={isStacked ? 'gap-3 p-3' : 'flex-row gap-1.5 px-1.5 py-2.5'}>
        {offers.map((offer) =>
          isStacked ? (
            <View key={offer.id} className="flex-row items-start gap-2">
              <Text variant="caption" color="textSecondary" numberOfLines={1} className="w-[38%]">
                {getFirstName(offer.professional.displayName)}
              </Text>
              <View className="flex-1">{renderCell(offer)}</View>
            </View>
          ) : (
            <View key={offer.id} className="flex-1">
              {renderCell(offer)}
            </View>
          ),
        )}
      </View>
    </View>
  );
}
