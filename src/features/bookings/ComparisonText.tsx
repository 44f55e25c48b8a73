import type { ReactElement, ReactNode } from 'react';

import { CompactText } from '@/components';

import { MAX_COMPARED_COUNT } from './offerRanking';

// Above this scale, "κομμωτήριο" does not fit one of three columns on a 360 px screen.
const NARROW_COLUMN_MAX_FONT_SCALE = 1.1;

type ComparisonTextProps = { columnCount: number; children: ReactNode };

/** Limits the text size to what one of `columnCount` columns can hold. */
export function ComparisonText({ columnCount, children }: ComparisonTextProps): ReactElement {
  const isNarrow = columnCount === MAX_COMPARED_COUNT;
  return (
    <CompactText maxFontScale={isNarrow ? NARROW_COLUMN_MAX_FONT_SCALE : undefined}>
      {children}
    </CompactText>
  );
}
