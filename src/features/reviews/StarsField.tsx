import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { FieldError, Icon, Text } from '@/components';

import { STAR_VALUES } from './Stars';

/** `value` is 0 until a star is chosen. */
type StarsFieldProps = { value: number; onChange: (stars: number) => void; error?: string };

export function StarsField({ value, onChange, error }: StarsFieldProps): ReactElement {
  const { t } = useTranslation('reviews');
  const level = STAR_VALUES.find((stars) => stars === value);
  return (
    <View className="gap-1">
      <View
        role="radiogroup"
        aria-label={t('rating.label')}
        className="flex-row justify-center gap-2"
      >
        {STAR_VALUES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-checked={stars === value}
            aria-label={t('starCount', { count: stars })}
            onPress={() => onChange(stars)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              name={stars <= value ? 'star' : 'star-outline'}
              size={44}
              color={stars <= value ? 'star' : 'textSecondary'}
            />
          </Pressable>
        ))}
      </View>
      {error ? (
        <View className="min-h-5 items-center">
          <FieldError message={error} />
        </View>
      ) : (
        <Text variant="label" color={level ? 'text' : 'textSecondary'} className="text-center">
          {t(level ? `rating.levels.${level}` : 'rating.prompt')}
        </Text>
      )}
    </View>
  );
}
