import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates } from '@/adapters';
import { api, LIMITS, type Country, type Place } from '@/api';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  Skeleton,
  SkeletonBlock,
  Text,
  TextField,
  type IconName,
} from '@/components';
import { useLanguage } from '@/i18n';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

const SEARCH_DELAY_MS = 250;

const PRECISION_ICONS: Record<Place['precision'], IconName> = {
  address: 'home-outline',
  street: 'map-marker-outline',
  postcode: 'map-marker-outline',
  locality: 'city-variant-outline',
};

type PlaceListProps = { places: Place[]; onSelect: (place: Place) => void };

function PlaceList({ places, onSelect }: PlaceListProps): ReactElement {
  const { t } = useTranslation('places');
  return (
    <View className="gap-1">
      <ListGroup>
        {places.map((place, index) => (
          <ListRow
            key={index}
            icon={PRECISION_ICONS[place.precision]}
            label={place.label}
            description={place.detail || undefined}
            trailing={null}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" className="px-1">
        {t('search.sources')}
      </Text>
    </View>
  );
}

type PlaceResultsProps = {
  country: Country;
  query: string;
  origin: Coordinates | null;
  onSelect: (place: Place) => void;
};

/** Lists the results of `query`, and asks for the town or postcode when `query` names none. */
export function PlaceResults({
  country,
  query,
  origin,
  onSelect,
}: PlaceResultsProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const language = useLanguage();
  // Null until the user enters the field, which then stays whatever the results are.
  const [area, setArea] = useState<string | null>(null);
  const areaQuery = area?.trim();
  const fullQuery = areaQuery ? `${query}, ${areaQuery}` : query;
  // `data` holds the previous results while the next ones load.
  const { data, isError, refetch } = api.useSearchPlacesQuery({
    query: useDebouncedValue(fullQuery, SEARCH_DELAY_MS).slice(
      0,
      LIMITS.searchPlaces.maxQueryLength,
    ),
    country,
    language,
    ...origin,
  });

  if (isError) {
    return (
      <Notice isAlert tone="warning" icon="cloud-off-outline" message={t('search.unavailable')}>
        <Button variant="secondary" size="small" label={t('common:retry')} onPress={refetch} />
      </Notice>
    );
  }
  if (!data) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[54px]" />
      </Skeleton>
    );
  }
  const places = data.items;
  return (
    <>
      {(area !== null || !places.some((place) => place.isAreaTyped)) && (
        <TextField
          label={t('search.area')}
          hint={places.length === 0 ? t('search.areaHint', { street: query }) : undefined}
          icon="city-variant-outline"
          value={area ?? ''}
          onFocus={() => setArea(area ?? '')}
          onChangeText={setArea}
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
      {places.length > 0 && <PlaceList places={places} onSelect={onSelect} />}
      {places.length === 0 && Boolean(areaQuery) && (
        <Notice
          tone="info"
          icon="map-search-outline"
          title={t('search.noResults')}
          message={t('search.noResultsAdvice')}
        />
      )}
    </>
  );
}
