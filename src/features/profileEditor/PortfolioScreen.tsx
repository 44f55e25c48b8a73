import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, LIMITS, type PortfolioImage } from '@/api';
import {
  EmptyState,
  Grid,
  Header,
  Notice,
  QueryContent,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { AddPhotoTile } from '@/features/uploads/AddPhotoTile';
import { PhotoSourceSheet } from '@/features/uploads/PhotoSourceSheet';

import { PortfolioImageSheet } from './PortfolioImageSheet';
import { ImageTile, UploadTile } from './PortfolioTiles';
import { ProgressBar } from './ProgressBar';
import { usePortfolioUploads } from './usePortfolioUploads';

const MAX_IMAGE_COUNT = LIMITS.addPortfolioImage.maxImageCount;
const COLUMN_COUNT = 3;

type PortfolioEditorProps = { items: PortfolioImage[]; onRefresh: () => unknown };

function PortfolioEditor({ items, onRefresh }: PortfolioEditorProps): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common', 'errors']);
  const { uploads, enqueueUpload, discardUpload, resetProgress } = usePortfolioUploads();
  const [isPicking, setIsPicking] = useState(false);
  const [openItem, setOpenItem] = useState<PortfolioImage | null>(null);
  const unfinishedUploads = uploads.filter(({ status }) => status !== 'done');
  const progress = { doneCount: uploads.length - unfinishedUploads.length, total: uploads.length };
  const remainingCount = MAX_IMAGE_COUNT - items.length - unfinishedUploads.length;

  function startPicking(): void {
    resetProgress();
    setIsPicking(true);
  }

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      {remainingCount === MAX_IMAGE_COUNT ? (
        <EmptyState
          illustration="camera"
          title={t('portfolio.emptyTitle')}
          message={t('portfolio.emptyMessage', { total: MAX_IMAGE_COUNT })}
          action={{ label: t('portfolio.add'), icon: 'plus', onPress: startPicking }}
        />
      ) : (
        <>
          <Text variant="bodyLarge" color="textSecondary">
            {t('portfolio.introduction')}
          </Text>
          <SectionHeader
            title={t('common:photos')}
            detail={`${items.length} / ${MAX_IMAGE_COUNT}`}
          />
          {uploads.some(({ status }) => status === 'pending') && (
            <ProgressBar
              value={progress.doneCount}
              total={progress.total}
              label={t('portfolio.progress', progress)}
            />
          )}
          {items.length >= MAX_IMAGE_COUNT && (
            <Notice
              tone="info"
              icon="information-outline"
              message={t('errors:codes.portfolio_limit')}
            />
          )}
          <Grid isSquare columnCount={COLUMN_COUNT}>
            {remainingCount > 0 && <AddPhotoTile onPress={startPicking} />}
            {unfinishedUploads.reverse().map((upload) => (
              <UploadTile
                key={upload.uri}
                upload={upload}
                onRetry={() => enqueueUpload(upload)}
                onDiscard={() => discardUpload(upload.uri)}
              />
            ))}
            {items.map((item, index) => (
              <ImageTile
                key={item.id}
                item={item}
                label={t('common:photoPosition', { position: index + 1, total: items.length })}
                onPress={() => setOpenItem(item)}
              />
            ))}
          </Grid>
        </>
      )}
      {isPicking && (
        <PhotoSourceSheet
          maxCount={remainingCount}
          onPhoto={(uri) => enqueueUpload({ uri })}
          onClose={() => setIsPicking(false)}
        />
      )}
      {openItem && <PortfolioImageSheet item={openItem} onClose={() => setOpenItem(null)} />}
      <UnsavedChangesGuard
        isDirty={uploads.some(({ status }) => status === 'failed')}
        isSaving={false}
      />
    </ScreenScrollView>
  );
}

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation('profileEditor');
  const query = api.useListPortfolioQuery();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-4 w-3/4" />
      <Grid isSquare columnCount={COLUMN_COUNT}>
        {Array.from({ length: 3 * COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="flex-1" />
        ))}
      </Grid>
    </Skeleton>
  );
  return (
    <Screen header={<Header title={t('portfolio.title')} />} updatedAt={query.fulfilledTimeStamp}>
      <QueryContent query={query} skeleton={skeleton}>
        {({ items }) => <PortfolioEditor items={items} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
