import type { ReactElement } from 'react';

import type { PortfolioImage } from '@/api';
import { PhotoStrip } from '@/components';
import { PortfolioViewer } from '@/features/portfolio/PortfolioViewer';

type PortfolioStripProps = { photos: PortfolioImage[]; size: number };

/** Thumbnails of the offer's `portfolioPreview`. A press opens the portfolio viewer. */
export function PortfolioStrip({ photos, size }: PortfolioStripProps): ReactElement {
  return (
    <PhotoStrip
      photos={photos.map(({ image }) => image)}
      size={size}
      renderViewer={(props) => <PortfolioViewer {...props} photos={photos} canReport />}
    />
  );
}
