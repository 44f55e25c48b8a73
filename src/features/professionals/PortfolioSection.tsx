import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PortfolioImage } from '@/api';
import { Button, Grid, PhotoButton, SectionHeader } from '@/components';

const PREVIEW_PHOTO_COUNT = 6;

type PortfolioSectionProps = { portfolio: PortfolioImage[]; onOpenPhoto: (index: number) => void };

export function PortfolioSection({
  portfolio,
  onOpenPhoto,
}: PortfolioSectionProps): ReactElement | null {
  const { t } = useTranslation(['professionals', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const total = portfolio.length;
  const visibleItems = isExpanded ? portfolio : portfolio.slice(0, PREVIEW_PHOTO_COUNT);
  if (total === 0) return null;

  return (
    <View className="gap-2.5">
      <SectionHeader title={t('portfolio')} detail={t('common:photoCount', { count: total })} />
      <Grid columnCount={3} gap={6} isSquare>
        {visibleItems.map(({ id, image }, index) => (
          <PhotoButton
            key={id}
            file={image}
            index={index}
            total={total}
            onPress={() => onOpenPhoto(index)}
            className="flex-1 overflow-hidden rounded-tile"
            style={{ flex: 1 }}
          />
        ))}
      </Grid>
      {visibleItems.length < total && (
        <Button
          variant="tonal"
          size="small"
          label={t('allPhotos')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
