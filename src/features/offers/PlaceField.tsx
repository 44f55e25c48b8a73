import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import {
  Button,
  FieldError,
  Notice,
  OptionRow,
  OptionTile,
  PLACE_ICONS,
  SectionHeader,
} from '@/components';
import { useFormatters } from '@/i18n';

import type { OfferFormApi } from './offerSchema';

const PLACE_TYPES = ['client', 'premises'] as const;

type TravelNoticeProps = { distanceKm: number; radiusKm: number };

/** `distanceKm` is measured to the request's grid cell, so the text says "about". */
function TravelNotice({ distanceKm, radiusKm }: TravelNoticeProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatDistance } = useFormatters();
  const values = { distance: formatDistance(distanceKm), radius: formatDistance(radiusKm) };
  return distanceKm > radiusKm ? (
    <Notice tone="warning" icon="map-marker-distance" message={t('form.beyondRadius', values)} />
  ) : (
    <Notice tone="info" icon="map-marker-distance" message={t('form.withinRadius', values)} />
  );
}

type PlaceFieldProps = {
  control: OfferFormApi['control'];
  request: ProfessionalRequest;
  /** Null without premises. */
  premisesDistanceKm: number | null;
};

export function PlaceField({
  control,
  request,
  premisesDistanceKm,
}: PlaceFieldProps): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const { field, fieldState } = useController({ control, name: 'placeType' });
  const { placePreference, travelRadiusKm } = request;
  const hasPremises = premisesDistanceKm !== null;
  const isAgainstPreference = placePreference !== 'either' && placePreference !== field.value;
  return (
    <View className="gap-2.5">
      <SectionHeader size="small" title={t('form.place')} />
      <OptionRow accessibilityLabel={t('form.place')}>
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
      </OptionRow>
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
      {isAgainstPreference && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t(`form.againstPreference.${placePreference}`)}
        />
      )}
      {field.value === 'premises' && hasPremises && travelRadiusKm !== null && (
        <TravelNotice distanceKm={premisesDistanceKm} radiusKm={travelRadiusKm} />
      )}
    </View>
  );
}
