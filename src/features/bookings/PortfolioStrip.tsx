import type { ReactElement } from 'react';

import type { PortfolioImage } from '@/api';
import { PhotoStrip } from '@/components';
import { PortfolioViewer } from '@/features/portfolio/PortfolioViewer';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme';

/** Thumbnails of the offer's `portfolioPreview`. A press opens the portfolio viewer. */
export function PortfolioStrip({ photos }: { photos: PortfolioImage[] }): ReactElement {
  return (
    <PhotoStrip
      photos={photos.map(({ image }) => image)}
      size={MIN_TOUCH_TARGET_SIZE}
      renderViewer={(props) => <PortfolioViewer {...props} photos={photos} canReport />}
    />
  );
}
