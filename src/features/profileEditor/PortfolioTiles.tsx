import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { PortfolioImage } from '@/api';
import { Icon, IconButton, RemoteImage, Text } from '@/components';
import { useColors } from '@/theme';

import type { PortfolioUpload } from './usePortfolioUploads';

type ImageTileProps = { item: PortfolioImage; label: string; onPress: () => void };

export function ImageTile({ item, label, onPress }: ImageTileProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={item.caption ? `${label}: ${item.caption}` : label}
      onPress={() => onPress()}
      className="flex-1 overflow-hidden rounded-xl active:opacity-70"
    >
      <RemoteImage file={item.image} style={{ flex: 1 }} />
      {item.caption && (
        <View className="absolute bottom-1.5 left-1.5 h-6 w-6 items-center justify-center rounded-full bg-scrim/60">
          <Icon name="text" size={14} color="onScrim" />
        </View>
      )}
    </Pressable>
  );
}

export function UploadTile({ upload }: { upload: PortfolioUpload }): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const colors = useColors();
  return (
    <View className="flex-1 overflow-hidden rounded-xl">
      <Image source={{ uri: upload.uri }} accessibilityLabel="" style={{ flex: 1 }} />
      <View className="absolute inset-0 items-center justify-center gap-1.5 bg-scrim/60">
        {upload.status === 'failed' ? (
          <>
            <Text
              variant="captionBold"
              color="onScrim"
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {t('portfolio.failed')}
            </Text>
            <View className="flex-row gap-1">
              <IconButton
                icon="refresh"
                variant="overlay"
                accessibilityLabel={t('common:retry')}
                onPress={upload.retry}
              />
              <IconButton
                icon="close"
                variant="overlay"
                accessibilityLabel={t('portfolio.discard')}
                onPress={upload.discard}
              />
            </View>
          </>
        ) : (
          <ActivityIndicator color={colors.onScrim} aria-label={t('uploading')} />
        )}
      </View>
    </View>
  );
}
