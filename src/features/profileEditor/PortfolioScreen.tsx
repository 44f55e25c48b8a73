import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, getErrorMessage, LIMITS, type PortfolioImage } from '@/api';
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
  const { uploads, startUpload } = usePortfolioUploads();
  const [isPicking, setIsPicking] = useState(false);
  const [openItem, setOpenItem] = useState<PortfolioImage | null>(null);
  const [batchSize, setBatchSize] = useState(uploads.length);
  const progress = { doneCount: Math.max(0, batchSize - uploads.length), total: batchSize };
  const failedUpload = uploads.find(({ status }) => status === 'failed');
  const remainingCount = MAX_IMAGE_COUNT - items.length - uploads.length;

  function startPicking(): void {
    setBatchSize(uploads.length);
    setIsPicking(true);
  }

  function addPhoto(uri: string): void {
    setBatchSize((size) => size + 1);
    startUpload(uri);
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
          {uploads.some(({ status }) => status === 'running') && (
            <ProgressBar
              value={progress.doneCount}
              total={progress.total}
              label={t('portfolio.progress', progress)}
            />
          )}
          {failedUpload && (
            <Notice
              isAlert
              tone="error"
              icon="alert-circle-outline"
              message={getErrorMessage(failedUpload.error)}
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
            {[...uploads].reverse().map((upload) => (
              <UploadTile key={upload.uri} upload={upload} />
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
          onPhoto={addPhoto}
          onClose={() => setIsPicking(false)}
        />
      )}
      {openItem && <PortfolioImageSheet item={openItem} onClose={() => setOpenItem(null)} />}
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
