import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PortfolioImage } from '@/api';
import { Button, Card, Grid, PhotoButton, SectionHeader, Text } from '@/components';
import { PortfolioViewer } from '@/features/portfolio/PortfolioViewer';

const PREVIEW_PHOTO_COUNT = 6;

type PortfolioSectionProps = { portfolio: PortfolioImage[]; canReport: boolean };

export function PortfolioSection({ portfolio, canReport }: PortfolioSectionProps): ReactElement {
  const { t } = useTranslation(['professionals', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const total = portfolio.length;
  const visibleItems = isExpanded ? portfolio : portfolio.slice(0, PREVIEW_PHOTO_COUNT);

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t('portfolio')}
        detail={total > 0 ? t('common:photoCount', { count: total }) : undefined}
      />
      {total === 0 ? (
        <Card>
          <Text color="textSecondary">{t('noPhotos')}</Text>
        </Card>
      ) : (
        <Grid columnCount={3} gap={4} isSquare>
          {visibleItems.map(({ id, image }, index) => (
            <PhotoButton
              key={id}
              file={image}
              index={index}
              total={total}
              onPress={() => setOpenIndex(index)}
              className="flex-1 overflow-hidden rounded-tile"
              style={{ flex: 1 }}
            />
          ))}
        </Grid>
      )}
      {visibleItems.length < total && (
        <Button
          variant="secondary"
          size="small"
          label={t('allPhotos')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {openIndex !== null && (
        <PortfolioViewer
          photos={portfolio}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
          canReport={canReport}
        />
      )}
    </View>
  );
}
