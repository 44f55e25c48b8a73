import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestSummary } from '@/api';
import { Badge } from '@/components';

type HairBadgesProps = {
  request: Pick<RequestSummary, 'hairLength' | 'hairTexture' | 'colorHistory'>;
};

export function HairBadges({ request }: HairBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const { hairLength, hairTexture, colorHistory } = request;
  if (!hairLength && !hairTexture && !colorHistory) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {hairLength && <Badge icon="ruler" label={t(`hairLengths.${hairLength}`)} />}
      {hairTexture && <Badge icon="waves" label={t(`hairTextures.${hairTexture}`)} />}
      {colorHistory && <Badge icon="palette-outline" label={t(`colorHistories.${colorHistory}`)} />}
    </View>
  );
}
