import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import type { Coordinates } from '@/adapters';
import { LIMITS, type Country, type Place } from '@/api';
import { FieldError, IconButton, TextField } from '@/components';

import { PlaceResults } from './PlaceResults';
import { useSearchOrigin } from './useSearchOrigin';

const MIN_QUERY_LENGTH = 2;

type PlaceSearchProps = {
  country: Country;
  query: string;
  pin: Coordinates | null;
  onSelect: (place: Place) => void;
  error?: string;
  inputRef?: Ref<TextInput>;
  onQueryChange: (query: string) => void;
};

export function PlaceSearch({
  query,
  pin,
  error,
  inputRef,
  onQueryChange,
  ...props
}: PlaceSearchProps): ReactElement {
  const { t } = useTranslation('places');
  const origin = useSearchOrigin(pin);
  return (
    <>
      <View>
        <TextField
          ref={inputRef}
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
      {query.trim().length >= MIN_QUERY_LENGTH && (
        <PlaceResults query={query.trim()} origin={origin} {...props} />
      )}
    </>
  );
}
