import { useTranslation } from 'react-i18next';

import type { MarketFigures } from '@/api';
import { useFormatters } from '@/i18n';

type MarketLabels = {
  /** From 0 to 1. */
  answeredShare: number;
  answeredPercentage: string;
  /** Null when no request got an offer. */
  firstOfferDelay: string | null;
};

/** `figures` has at least one request. */
export function useMarketLabels(figures: MarketFigures): MarketLabels {
  const { t } = useTranslation('desk');
  const { formatDuration } = useFormatters();
  const { answeredCount, requestCount, medianFirstOfferSeconds: seconds } = figures;

  function formatDelay(minutes: number): string {
    if (minutes < 1) return t('overview.underMinute');
    return formatDuration(minutes < 60 ? Math.round(minutes) : 60 * Math.round(minutes / 60));
  }

  const answeredShare = answeredCount / requestCount;
  return {
    answeredShare,
    answeredPercentage: `${Math.round(100 * answeredShare)}%`,
    firstOfferDelay: seconds === null ? null : formatDelay(seconds / 60),
  };
}
