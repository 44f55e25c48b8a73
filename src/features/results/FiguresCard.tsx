import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Statistics } from '@/api';
import { Card, FigureRow, type Figure } from '@/components';
import { useFormatters } from '@/i18n';

export function FiguresCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { t } = useTranslation(['results', 'professionals']);
  const { formatNumber, formatPrice } = useFormatters();
  const { wonOfferCount, decidedOfferCount, hourlyRateCents, returningClientCount } = statistics;
  const figures: (Figure | false)[] = [
    {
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
  return (
    <Card className="px-2 py-3.5">
      <FigureRow figures={figures.filter((figure) => figure !== false)} />
    </Card>
  );
}
