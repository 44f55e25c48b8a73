import type { ReactNode } from 'react';

import { getErrorCode } from '@/api';

import { ErrorState } from './ErrorState';
import { ScreenScrollView } from './Screen';
import { CardsSkeleton } from './Skeleton';

/** The part of a query's result that a screen shows. */
export type ScreenQuery<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
};

type QueryContentProps<Data> = {
  query: ScreenQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** The body of a screen: its data, even if stale, or else the loading, error or unavailable state. */
export function QueryContent<Data>({
  query,
  skeleton = <CardsSkeleton count={2} />,
  children,
}: QueryContentProps<Data>): ReactNode {
  const isUnavailable = getErrorCode(query.error) === 'not_found';
  if (query.currentData !== undefined && !isUnavailable) return children(query.currentData);
  const hasFailed = isUnavailable || (query.error !== undefined && !query.isFetching);
  return (
    <ScreenScrollView>
      {hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton}
    </ScreenScrollView>
  );
}
