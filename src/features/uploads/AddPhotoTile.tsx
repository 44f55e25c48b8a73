import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Text } from '@/components';

/** Fills its grid cell. */
export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-1 items-center justify-center gap-1 rounded-xl border border-dashed border-text-secondary p-1 active:opacity-60"
    >
      <Icon name="camera-plus-outline" size={26} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {t('addPhoto')}
      </Text>
    </Pressable>
  );
}
