import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortfolioImage } from '@/api';
import { IconButton, PhotoViewer } from '@/components';
import { ReportSheet } from '@/features/moderation/ReportSheet';

type PortfolioViewerProps = {
  photos: PortfolioImage[];
  initialIndex: number;
  canReport: boolean;
  onClose: () => void;
};

/** Portfolio photos with their captions and a Report button. */
export function PortfolioViewer({ canReport, ...viewerProps }: PortfolioViewerProps): ReactElement {
  const { t } = useTranslation('professionals');
  const [reportedId, setReportedId] = useState<string>();

  function renderReportButton(index: number): ReactElement {
    return (
      <IconButton
        icon="flag-outline"
        variant="overlay"
        accessibilityLabel={t('reportPhoto')}
        onPress={() => setReportedId(viewerProps.photos[index]?.id)}
      />
    );
  }

  return (
    <>
      <PhotoViewer {...viewerProps} renderAction={canReport ? renderReportButton : undefined} />
      {reportedId && (
        <ReportSheet
          targetType="portfolio"
          targetId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </>
  );
}
