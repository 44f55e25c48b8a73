import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';

import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectPathname } from '@/store/route';
import {
  selectWrite,
  startWrite,
  writeDetached,
  writeRemoved,
  type WriteRequest,
} from '@/store/writes';

import { getErrorCode } from './errors';
import { useErrorToast } from './useErrorToast';

export type WriteOptions<Input, Result> = Pick<
  WriteRequest,
  'label' | 'successMessage' | 'getFormValues'
> & {
  /** Names the changed item, as in `offer:${requestId}`, where a reopened screen could repeat it. */
  id?: string;
  /** Runs to its end after the component unmounts, so it must not navigate or close anything. */
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  /** Navigates or closes. Called only while the component is mounted and its route is on top. */
  onSuccess?: (result: Result) => void;
  /** Called under the same condition, in place of the error toast. */
  onError?: (error: unknown) => void;
};

export type WriteHandle<Input> = {
  /** Does nothing while the write is running. */
  run: (input: Input) => Promise<void>;
  isRunning: boolean;
  /** True from a success until the next `run`, as while the screen is leaving. */
  hasSucceeded: boolean;
  /** Continues the intent of a failed write whose values this component has restored. */
  setIdempotencyKey: (key: string | undefined) => void;
};

/**
 * Connects a component to a write, which outlives it in the write banner. The component stands for
 * one intent: every attempt sends the same idempotency key, until the server has applied one.
 */
export function useWrite<Input = void, Result = unknown>({
  id: itemId,
  label,
  successMessage,
  getFormValues,
  send,
  onSuccess,
  onError,
}: WriteOptions<Input, Result>): WriteHandle<Input> {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showErrorToast = useErrorToast();
  const componentId = useId();
  const id = itemId ?? componentId;
  const write = useAppSelector((state) => selectWrite(state, id));
  const idempotencyKey = useRef<string>(undefined);
  const [attempt, setAttempt] = useState<WriteRequest>();
  const [success, setSuccess] = useState<{ result: Result }>();
  const handledSuccess = useRef(success);
  const isOnTop = useAppSelector((state) => attempt?.pathname === selectPathname(state));
  const failedWrite = write?.send === attempt?.send && write?.status === 'failed' ? write : null;

  const handleSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  const handleError = useEffectEvent((error: unknown) => (onError ?? showErrorToast)(error));

  useEffect(() => {
    if (!isOnTop || !success || success === handledSuccess.current) return;
    handledSuccess.current = success;
    handleSuccess(success.result);
  }, [isOnTop, success]);

  useEffect(() => {
    if (!isOnTop || !failedWrite) return;
    dispatch(writeRemoved(failedWrite.id));
    handleError(failedWrite.error);
  }, [dispatch, failedWrite, isOnTop]);

  useEffect(() => {
    if (attempt) return () => void dispatch(writeDetached(attempt.send));
  }, [attempt, dispatch]);

  async function sendWithKey(input: Input): Promise<void> {
    idempotencyKey.current ??= randomUUID();
    try {
      setSuccess({ result: await send(input, idempotencyKey.current) });
      idempotencyKey.current = undefined;
    } catch (error) {
      // The server applied an earlier attempt with other values, which fulfilled the intent.
      if (getErrorCode(error) === 'idempotency_key_reused') idempotencyKey.current = undefined;
      throw error;
    }
  }

  async function runWrite(input: Input): Promise<void> {
    // `write` is from the last render, which a second press can precede.
    const state = store.getState();
    if (selectWrite(state, id)?.status === 'running') return;
    const request = {
      id,
      label,
      successMessage,
      getFormValues,
      getIdempotencyKey: () => idempotencyKey.current,
      pathname: selectPathname(state),
      send: () => sendWithKey(input),
    };
    setAttempt(request);
    setSuccess(undefined);
    await dispatch(startWrite(request));
  }

  return {
    run: runWrite,
    isRunning: write?.status === 'running',
    hasSucceeded: success !== undefined,
    setIdempotencyKey: (key) => {
      idempotencyKey.current = key;
    },
  };
}
