import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PlaceType, ProfessionalRequest } from '@/api';
import {
  Button,
  FieldError,
  getSelectionClasses,
  Grid,
  Hint,
  Icon,
  Notice,
  PLACE_ICONS,
  Text,
  useHasLargeText,
} from '@/components';
import { useFormatters } from '@/i18n';

import type { OfferFormApi } from './offerSchema';

type TravelNoticeProps = { distanceKm: number; radiusKm: number };

/** `distanceKm` is measured to the request's grid cell, so the text says "about". */
function TravelNotice({ distanceKm, radiusKm }: TravelNoticeProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatDistance } = useFormatters();
  const values = { distance: formatDistance(distanceKm), radius: formatDistance(radiusKm) };
  return distanceKm > radiusKm ? (
    <Notice tone="warning" icon="map-marker-distance" message={t('form.beyondRadius', values)} />
  ) : (
    <Hint icon="map-marker-distance" message={t('form.withinRadius', values)} />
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
  const hasLargeText = useHasLargeText();

  function renderOption(placeType: PlaceType): ReactElement {
    const isSelected = field.value === placeType;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(placeType)}
        className={`min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-card border px-2 py-1 active:opacity-70 ${getSelectionClasses(isSelected)}`}
      >
        <Icon name={PLACE_ICONS[placeType]} />
        <Text variant="label" className="shrink">
          {t(`common:places.forProfessional.${placeType}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('form.place')} className="gap-2.5">
      <Grid columnCount={hasLargeText ? 1 : 2}>
        {renderOption('client')}
        {hasPremises ? (
          renderOption('premises')
        ) : (
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t('form.addPremises')}
            onPress={() => router.push('/profile/premises')}
            className="flex-1"
          />
        )}
      </Grid>
      <FieldError message={fieldState.error?.message} />
      {isAgainstPreference && (
        <Hint icon="information-outline" message={t(`form.againstPreference.${placePreference}`)} />
      )}
      {field.value === 'premises' && hasPremises && travelRadiusKm !== null && (
        <TravelNotice distanceKm={premisesDistanceKm} radiusKm={travelRadiusKm} />
      )}
    </View>
  );
}
