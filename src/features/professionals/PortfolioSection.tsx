import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { PortfolioImage } from '@/api';
import {
  Button,
  Card,
  Grid,
  IconButton,
  PhotoViewer,
  RemoteImage,
  SectionHeader,
  Text,
} from '@/components';
import { ReportSheet } from '@/features/moderation/ReportSheet';

const PREVIEW_PHOTO_COUNT = 6;

type PortfolioSectionProps = { portfolio: PortfolioImage[]; canReport: boolean };

export function PortfolioSection({ portfolio, canReport }: PortfolioSectionProps): ReactElement {
  const { t } = useTranslation(['professionals', 'common']);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [reportedId, setReportedId] = useState<string>();
  const total = portfolio.length;
  const visibleItems = isExpanded ? portfolio : portfolio.slice(0, PREVIEW_PHOTO_COUNT);

  function renderReportButton(index: number): ReactElement {
    return (
      <IconButton
        icon="flag-outline"
        variant="overlay"
        accessibilityLabel={t('reportPhoto')}
        onPress={() => setReportedId(portfolio[index]?.id)}
      />
    );
  }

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
            <Pressable
              key={id}
              role="button"
              aria-label={t('common:photoPosition', { position: index + 1, total })}
              onPress={() => setOpenIndex(index)}
              className="flex-1 overflow-hidden rounded-tile active:opacity-70"
            >
              <RemoteImage file={image} style={{ flex: 1 }} />
            </Pressable>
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
        <PhotoViewer
          photos={portfolio}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
          renderAction={canReport ? renderReportButton : undefined}
        />
      )}
      {reportedId && (
        <ReportSheet
          targetType="portfolio"
          targetId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </View>
  );
}
