import type { ReactNode } from 'react';

import { getErrorCode } from '@/api';

import { DeferredContent } from './DeferredContent';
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
  const data = isUnavailable ? undefined : query.currentData;
  const hasFailed = isUnavailable || (query.error !== undefined && !query.isFetching);
  return (
    <DeferredContent skeleton={skeleton} isLoading={data === undefined && !hasFailed}>
      {data === undefined ? (
        <ScreenScrollView>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </ScreenScrollView>
      ) : (
        children(data)
      )}
    </DeferredContent>
  );
}
