import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Statistics } from '@/api';
import { Card, FigureRow, type Figure } from '@/components';
import { useFormatters } from '@/i18n';

/** A share of fewer decided offers says too little. */
const MIN_DECIDED_OFFER_COUNT = 5;

export function FiguresCard({ statistics }: { statistics: Statistics }): ReactElement | null {
  const { t } = useTranslation(['results', 'professionals']);
  const { formatNumber, formatPrice } = useFormatters();
  const { wonOfferCount, decidedOfferCount, hourlyRateCents, returningClientCount } = statistics;
  const candidates: (Figure | false)[] = [
    decidedOfferCount >= MIN_DECIDED_OFFER_COUNT && {
      value: t('offerShare', {
        part: formatNumber(wonOfferCount),
        total: formatNumber(decidedOfferCount),
      }),
      label: t('offersBooked'),
    },
    hourlyRateCents !== null && {
      value: formatPrice(100 * Math.round(hourlyRateCents / 100)),
      label: t('perHour'),
    },
    returningClientCount > 0 && {
      value: formatNumber(returningClientCount),
      label: t('professionals:bookedAgain', { count: returningClientCount }),
    },
  ];
  const figures = candidates.filter((figure) => figure !== false);
  if (figures.length === 0) return null;
  return (
    <Card className="px-2 py-3.5">
      <FigureRow figures={figures} />
    </Card>
  );
}
