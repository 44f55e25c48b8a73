import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import { Button, FieldError, Notice, OptionTile, PLACE_ICONS, SectionHeader } from '@/components';
import { useFormatters } from '@/i18n';

import type { OfferFormApi } from './offerSchema';

const PLACE_TYPES = ['client', 'premises'] as const;

type PlaceFieldProps = {
  control: OfferFormApi['control'];
  request: ProfessionalRequest;
  hasPremises: boolean;
};

export function PlaceField({ control, request, hasPremises }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { formatDistance } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'placeType' });
  const { placePreference, travelRadiusKm } = request;

  function getNote(): string | null {
    if (placePreference !== 'either' && placePreference !== field.value) {
      return t(`form.againstPreference.${placePreference}`);
    }
    if (field.value === 'premises' && travelRadiusKm !== null) {
      return t('form.travelRadius', { distance: formatDistance(travelRadiusKm) });
    }
    return null;
  }

  const note = getNote();
  return (
    <View className="gap-2.5">
      <SectionHeader size="small" title={t('form.place')} />
      <View role="radiogroup" aria-label={t('form.place')} className="flex-row gap-2">
        {PLACE_TYPES.map((placeType) => (
          <OptionTile
            key={placeType}
            icon={PLACE_ICONS[placeType]}
            label={t(`common:places.forProfessional.${placeType}`)}
            isSelected={field.value === placeType}
            isDisabled={placeType === 'premises' && !hasPremises}
            onPress={() => field.onChange(placeType)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      {!hasPremises && (
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('form.addPremises')}
          onPress={() => router.push('/profile/premises')}
          className="-my-2 self-end"
        />
      )}
      {note && <Notice tone="info" icon="information-outline" message={note} />}
    </View>
  );
}
