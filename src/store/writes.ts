/** Runs each write outside the screen that started it, and keeps its status. */
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { AccessibilityInfo } from 'react-native';

import { hasUnknownOutcome, isTransientError } from '@/api/errors';
import { i18n } from '@/i18n';

import { sessionEnded, sessionStarted } from './session';
import type { AppThunk } from './store';
import { toastShown } from './toast';

export type WriteRequest = {
  /** One write runs for each id, and it replaces a failed write with the same id. */
  id: string;
  /** Names the action in the write banner, as its button does. */
  label: string;
  /** The route that shows this write's status itself. The write banner shows it on any other. */
  pathname: string | null;
  /** Shown in a toast. Omit it if the screen shows the result: screen readers still hear `label`. */
  successMessage?: string;
  /** Writes with the same `queueName` run one at a time, in the order started. */
  queueName?: string;
  /** A retry calls this again, so it must send the same idempotency key each time. */
  send: () => Promise<unknown>;
  /** Returns the values of the form that started it, which a reopened form restores on failure. */
  getFormValues?: () => object;
  /** Returns the key of the next attempt, which that reopened form sends too. */
  getIdempotencyKey?: () => string | undefined;
};

export type Write = WriteRequest & { status: 'running' | 'failed'; error?: unknown };

// This state holds functions, so it is never persisted.
const initialState: Write[] = [];

export const writesSlice = createSlice({
  name: 'writes',
  initialState,
  reducers: {
    writeStarted: (state, { payload }: PayloadAction<WriteRequest>) => [
      ...state.filter(({ id }) => id !== payload.id),
      { ...payload, status: 'running' as const, error: undefined },
    ],
    writeFailed: (state, { payload }: PayloadAction<{ id: string; error: unknown }>) => {
      const write = state.find(({ id }) => id === payload.id);
      if (write) Object.assign(write, { status: 'failed', error: payload.error });
    },
    /** Moves the write with this `send` to the write banner, as when its component unmounts. */
    writeDetached: (state, { payload }: PayloadAction<WriteRequest['send']>) => {
      const write = state.find(({ send }) => send === payload);
      if (write) write.pathname = null;
    },
    writeRemoved: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
    failedWritesRemoved: (state, { payload }: PayloadAction<WriteRequest['queueName']>) =>
      state.filter(({ queueName, status }) => queueName !== payload || status !== 'failed'),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState),
  selectors: {
    selectWrites: (state) => state,
    selectWrite: (state, writeId: string) => state.find(({ id }) => id === writeId),
  },
});

const { writeStarted, writeFailed } = writesSlice.actions;
export const { writeDetached, writeRemoved, failedWritesRemoved } = writesSlice.actions;
export const { selectWrites, selectWrite } = writesSlice.selectors;

const queueTails = new Map<string, Promise<void>>();

function enqueueTask(queueName: string, task: () => Promise<void>): Promise<void> {
  const tail = (queueTails.get(queueName) ?? Promise.resolve()).then(task);
  queueTails.set(queueName, tail);
  return tail;
}

/** Starts `request`, or retries a failed write. Resolves when it ends, and never rejects. */
export function startWrite(request: WriteRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, label, successMessage, queueName, send } = request;
    const getWrite = (): Write | undefined => selectWrite(getState(), id);
    const isCancelled = (): boolean => getWrite()?.send !== send;
    const previousError = getWrite()?.error;

    async function runWrite(): Promise<void> {
      if (isCancelled()) return;
      try {
        await send();
      } catch (error) {
        // A retry that fails for a transient reason does not tell whether the earlier attempt applied.
        const isStillUnknown = hasUnknownOutcome(previousError) && isTransientError(error);
        if (!isCancelled())
          dispatch(writeFailed({ id, error: isStillUnknown ? previousError : error }));
        return;
      }
      if (isCancelled()) return;
      const isDetached = getWrite()?.pathname === null;
      const message = successMessage ?? i18n.t('writes:done', { label });
      dispatch(writeRemoved(id));
      if (successMessage || isDetached) dispatch(toastShown({ message, tone: 'success' }));
      else AccessibilityInfo.announceForAccessibility(message);
    }

    if (getWrite()?.status === 'running') return;
    dispatch(writeStarted(request));
    await (queueName ? enqueueTask(queueName, runWrite) : runWrite());
  };
}
