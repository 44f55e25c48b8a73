/** One resource as a query returned it: its own query, or a list that contains it. */
export type Snapshot<Data> = { currentData: Data | undefined; fulfilledTimeStamp?: number };

export function selectNewestSnapshot<Data>(snapshots: Partial<Snapshot<Data>>[]): Snapshot<Data> {
  const newest = snapshots
    .filter(({ currentData }) => currentData !== undefined)
    .sort((a, b) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .at(0);
  return { currentData: newest?.currentData, fulfilledTimeStamp: newest?.fulfilledTimeStamp };
}
