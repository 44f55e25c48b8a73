/**
 * Invalidates the tags of mutations and socket events in batches, so that a mutation's response and
 * the events that it causes refetch each affected query once.
 */
import { createAction, isAsyncThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { AppDispatch, StartListening } from '@/store/store';

import { api } from './api';
import { listTags } from './cacheRules';
import { getErrorCode } from './errors';
import { selectOutdatedRequestIds, updateNearbyLists } from './nearbyUpdates';
import type { Tag } from './tags';

/** A response and its events arrive on separate connections, in either order. */
export const BATCH_DELAY_MS = 50;
/** Replaces `BATCH_DELAY_MS` for events that follow the previous batch within this time. */
const BURST_DELAY_MS = 500;
export const MAX_DELAY_MS = 5000;

export const tagsOutdated = createAction<Tag[]>('cache/tagsOutdated');

type MutationAction = UnknownAction & {
  payload: unknown;
  meta: {
    requestId: string;
    requestStatus: 'pending' | 'fulfilled' | 'rejected';
    arg: { endpointName: string; originalArgs: unknown };
  };
};

type Batch = { tags: Tag[]; delayMs: number; deadline: number };

/** Excludes uploads, which run for long and change no query. */
function isMutationAction(action: UnknownAction): action is MutationAction {
  if (!isAsyncThunkAction(action)) return false;
  const arg = action.meta.arg as { type?: string; endpointName?: string } | undefined;
  return arg?.type === 'mutation' && arg.endpointName !== 'createUpload';
}

function listMutationTags({ payload, meta }: MutationAction): Tag[] {
  const isFulfilled = meta.requestStatus === 'fulfilled';
  if (!isFulfilled && getErrorCode(payload) === 'offline') return [];
  const { endpointName, originalArgs } = meta.arg;
  return listTags('mutations', endpointName, originalArgs, isFulfilled ? payload : undefined);
}

export function addInvalidationListeners(startListening: StartListening): void {
  const runningMutationIds = new Set<string>();
  let batch: Batch | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastFlushTime = -Infinity;
  // Each update waits for the previous one, so that an older response never replaces a newer one.
  let nearbyUpdate = Promise.resolve();

  function flushBatch(dispatch: AppDispatch, { tags }: Batch): void {
    batch = null;
    if (tags.length === 0) return;
    lastFlushTime = performance.now();
    const requestIds = dispatch((_, getState) => selectOutdatedRequestIds(getState(), tags));
    dispatch(api.util.invalidateTags(tags));
    nearbyUpdate = nearbyUpdate.then(() => dispatch(updateNearbyLists(requestIds)));
  }

  /** While a mutation runs, the batch waits for its response, until the batch's `deadline`. */
  function addTags(dispatch: AppDispatch, tags: Tag[], delayMs: number): void {
    const now = performance.now();
    const current = (batch ??= { tags: [], delayMs, deadline: now + MAX_DELAY_MS });
    current.tags.push(...tags);
    current.delayMs = delayMs;
    const waitMs = runningMutationIds.size > 0 ? Infinity : delayMs;
    clearTimeout(timer);
    timer = setTimeout(flushBatch, Math.min(waitMs, current.deadline - now), dispatch, current);
  }

  startListening({
    actionCreator: tagsOutdated,
    effect: ({ payload }, { dispatch }) => {
      const isBurst = performance.now() - lastFlushTime < BURST_DELAY_MS;
      addTags(dispatch, payload, batch?.delayMs ?? (isBurst ? BURST_DELAY_MS : BATCH_DELAY_MS));
    },
  });

  startListening({
    matcher: isMutationAction,
    effect: (action, { dispatch }) => {
      if (action.meta.requestStatus === 'pending') {
        runningMutationIds.add(action.meta.requestId);
      } else if (runningMutationIds.delete(action.meta.requestId)) {
        addTags(dispatch, listMutationTags(action), BATCH_DELAY_MS);
      }
    },
  });

  startListening({
    actionCreator: api.util.resetApiState,
    effect: () => {
      clearTimeout(timer);
      batch = null;
      runningMutationIds.clear();
    },
  });
}
