import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ReceivedOffer } from '@/api';
import { Avatar, Button, Icon, Rating, Sheet, Text, useHasLargeText } from '@/components';
import { useFormatters } from '@/i18n';

import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './offerRanking';

type OfferRowProps = {
  offer: ReceivedOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

function OfferRow({ offer, isSelected, isDisabled, onPress }: OfferRowProps): ReactElement {
  const { formatPrice } = useFormatters();
  const { displayName, avatar, ratingAvg, ratingCount } = offer.professional;
  const hasLargeText = useHasLargeText();
  const price = <Text variant="heading">{formatPrice(offer.priceCents)}</Text>;
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 py-2 active:opacity-60 ${isDisabled ? 'opacity-50' : ''}`}
    >
      <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
      {!hasLargeText && <Avatar name={displayName} image={avatar} size={44} />}
      <View className="flex-1 items-start">
        <Text variant="subheading" numberOfLines={2}>
          {displayName}
        </Text>
        <Rating average={ratingAvg} count={ratingCount} />
        {hasLargeText && price}
      </View>
      {!hasLargeText && price}
    </Pressable>
  );
}

type OfferPickerSheetProps = {
  offers: ReceivedOffer[];
  initialIds: string[];
  onConfirm: (selectedIds: string[]) => void;
  onClose: () => void;
};

export function OfferPickerSheet({
  offers,
  initialIds,
  onConfirm,
  onClose,
}: OfferPickerSheetProps): ReactElement {
  const { t } = useTranslation('requests');
  const [checkedIds, setCheckedIds] = useState(initialIds);
  // A checked offer can be withdrawn while the sheet is open.
  const selectedIds = offers.map(({ id }) => id).filter((id) => checkedIds.includes(id));

  function renderRow(offer: ReceivedOffer): ReactElement {
    const isSelected = selectedIds.includes(offer.id);
    const otherIds = selectedIds.filter((id) => id !== offer.id);
    return (
      <OfferRow
        key={offer.id}
        offer={offer}
        isSelected={isSelected}
        isDisabled={otherIds.length >= MAX_COMPARED_COUNT}
        onPress={() => setCheckedIds(isSelected ? otherIds : [...otherIds, offer.id])}
      />
    );
  }

  const confirmButton = (
    <Button
      label={t('compare.pickerConfirm')}
      isDisabled={selectedIds.length < MIN_COMPARED_COUNT}
      onPress={() => {
        onConfirm(selectedIds);
        onClose();
      }}
    />
  );

  return (
    <Sheet title={t('compare.pickerTitle')} footer={confirmButton} onClose={onClose}>
      <Text color="textSecondary">{t('compare.pickerMessage')}</Text>
      <View>{offers.map(renderRow)}</View>
    </Sheet>
  );
}
