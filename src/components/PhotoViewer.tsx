import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FileLink } from '@/api';
import { useAppSelector } from '@/store';
import { selectToastInset } from '@/store/toast';

import { FullPhoto } from './FullPhoto';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { ZoomableView } from './ZoomableView';

export type PhotoViewerProps = {
  photos: { image: FileLink; caption?: string | null }[];
  initialIndex: number;
  /** Keeps the photos out of the disk cache. */
  isConfidential?: boolean;
  /** Numbers the images as a document's pages. */
  hasPages?: boolean;
  onClose: () => void;
  /** A control for the photo in view, such as a Report button. */
  renderAction?: (index: number) => ReactNode;
};

function PhotoPager({
  photos,
  initialIndex,
  isConfidential,
  hasPages,
  onClose,
  renderAction,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const toastInset = useAppSelector(selectToastInset);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const caption = photos[index]?.caption;
  const getPositionLabel = (photoIndex: number): string =>
    t(hasPages ? 'pagePosition' : 'photoPosition', {
      position: photoIndex + 1,
      total: photos.length,
    });
  return (
    <View role="dialog" aria-modal aria-label={t('photos')} className="flex-1 bg-scrim">
      <StatusBar style="light" />
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        data={photos}
        extraData={isZoomed}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={(photo) => photo.image.id}
        getItemLayout={(_, itemIndex) => ({
          length: width,
          offset: width * itemIndex,
          index: itemIndex,
        })}
        onScroll={(event) => setIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index: itemIndex }) => (
          <ZoomableView
            width={width}
            height={height}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          >
            <FullPhoto
              file={item.image}
              isConfidential={isConfidential}
              accessibilityLabel={item.caption ?? getPositionLabel(itemIndex)}
            />
          </ZoomableView>
        )}
      />
      <View
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: insets.top + toastInset + 8 }}
      >
        <IconButton
          icon="close"
          variant="overlay"
          accessibilityLabel={t('close')}
          onPress={onClose}
        />
        <Text variant="label" color="onScrim" className="shrink rounded-full bg-scrim/60 px-3 py-1">
          {photos.length > 1 && getPositionLabel(index)}
        </Text>
        <View className="w-11">{renderAction?.(index)}</View>
      </View>
      {caption ? (
        <View
          className="absolute inset-x-0 bottom-0 bg-scrim/70 px-4 pt-4"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <Text variant="bodyLarge" color="onScrim" className="text-center">
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** Full-screen photos with swipe and zoom. Mounting it opens it. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  // The pager's state is inside the overlay, so that it resets together with the scroll position.
  return (
    <Overlay onEscape={props.onClose}>
      <PhotoPager {...props} />
    </Overlay>
  );
}
