import { api, usePagedItems, useRemainingPages, type Stylist } from '@/api';
import type { ScreenQuery } from '@/components';

type StylistsOptions = { skip?: boolean; refetchOnMountOrArgChange?: boolean };

/** Loads every page, so that a professional's absence from the list is conclusive. */
export function useStylists(options: StylistsOptions = {}): ScreenQuery<Stylist[]> {
  const query = api.useListStylistPagesInfiniteQuery(undefined, options);
  const stylists = usePagedItems(query);
  useRemainingPages(query);
  return { ...query, currentData: query.currentData && stylists };
}

/** Returns undefined unless the professional is a visited or favourite one. Clients only. */
export function useStylist(professionalId: string): Stylist | undefined {
  const { currentData } = useStylists({ refetchOnMountOrArgChange: false });
  return currentData?.find(({ professional }) => professional.id === professionalId);
}
