import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { FileLink } from '@/api';
import { useColors } from '@/theme';

import { Button } from './Button';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

type FullPhotoProps = { file: FileLink; accessibilityLabel: string; isConfidential?: boolean };

/** One page of the photo viewer, with its loading and error states. */
export function FullPhoto(props: FullPhotoProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View className="flex-1 items-center justify-center gap-3 px-8">
        <Text variant="bodyLarge" color="onScrim" className="text-center">
          {t('loadFailed')}
        </Text>
        <Button
          variant="onHero"
          icon="refresh"
          label={t('retry')}
          onPress={() => setStatus('loading')}
        />
      </View>
    );
  }
  return (
    <>
      {status === 'loading' && (
        <View className="absolute inset-0 justify-center">
          <ActivityIndicator aria-hidden size="large" color={colors.onScrim} />
        </View>
      )}
      <RemoteImage
        {...props}
        resolution="full"
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={{ flex: 1 }}
      />
    </>
  );
}
