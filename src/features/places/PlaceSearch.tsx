import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, LIMITS, type Country, type Place } from '@/api';
import {
  Button,
  FieldError,
  IconButton,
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
const MIN_QUERY_LENGTH = 2;

const PRECISION_ICONS: Record<Place['precision'], IconName> = {
  address: 'home-outline',
  street: 'road-variant',
  postcode: 'mailbox-outline',
  locality: 'city-variant-outline',
};

type PlaceResultsProps = { country: Country; query: string; onSelect: (place: Place) => void };

function PlaceResults({ country, query, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const language = useLanguage();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  // `data` holds the previous results while the next ones load.
  const { data, isError, refetch } = api.useSearchPlacesQuery({
    query: debouncedQuery,
    country,
    language,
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
  if (data.items.length === 0) {
    return (
      <Notice
        tone="info"
        icon="map-search-outline"
        title={t('search.noResults')}
        message={t('search.noResultsAdvice')}
      />
    );
  }
  return (
    <View className="gap-1">
      <ListGroup>
        {data.items.map((place, index) => (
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

type PlaceSearchProps = PlaceResultsProps & {
  error?: string;
  onQueryChange: (query: string) => void;
};

export function PlaceSearch({
  query,
  error,
  onQueryChange,
  ...props
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation('places');
  return (
    <>
      <View>
        <TextField
          label={t('search.label')}
          icon="magnify"
          value={query}
          onChangeText={onQueryChange}
          maxLength={LIMITS.searchPlaces.maxQueryLength}
          autoCorrect={false}
          autoComplete="street-address"
          enterKeyHint="search"
          contentStyle={query !== '' && { paddingRight: 48 }}
        />
        {query !== '' && (
          <View className="absolute bottom-0 right-1 top-1.5 justify-center">
            <IconButton
              icon="close-circle-outline"
              variant="plain"
              accessibilityLabel={t('search.clear')}
              onPress={() => onQueryChange('')}
            />
          </View>
        )}
      </View>
      <FieldError message={error} />
      {query.trim().length >= MIN_QUERY_LENGTH && <PlaceResults query={query.trim()} {...props} />}
    </>
  );
}
