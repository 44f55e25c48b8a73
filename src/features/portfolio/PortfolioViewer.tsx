import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortfolioImage } from '@/api';
import { IconButton, PhotoViewer } from '@/components';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';

type PortfolioViewerProps = {
  photos: PortfolioImage[];
  initialIndex: number;
  canReport: boolean;
  onClose: () => void;
};

/** Portfolio photos with their captions and a Report button. */
export function PortfolioViewer({ canReport, ...viewerProps }: PortfolioViewerProps): ReactElement {
  const { t } = useTranslation('professionals');
  const openReportSheet = useOpenReportSheet();

  function renderReportButton(index: number): ReactElement {
    const photo = viewerProps.photos[index];
    return (
      <IconButton
        icon="flag-outline"
        variant="overlay"
        accessibilityLabel={t('reportPhoto')}
        onPress={() => photo && openReportSheet('portfolio', photo.id)}
      />
    );
  }

  return <PhotoViewer {...viewerProps} renderAction={canReport ? renderReportButton : undefined} />;
}
