import { useRef } from 'react';

import { api, getErrorCode, hasUnknownOutcome, type BusyPeriodInput } from '@/api';

type SaveBusyPeriod = (input: BusyPeriodInput, idempotencyKey: string) => Promise<unknown>;

/** Returns a function that replaces the period `busyPeriodId`, or creates one if it is undefined. */
export function useSaveBusyPeriod(busyPeriodId: string | undefined): SaveBusyPeriod {
  const [createBusyPeriod] = api.useCreateBusyPeriodMutation();
  const [updateBusyPeriod] = api.useUpdateBusyPeriodMutation();
  // The first input whose response was lost.
  const unconfirmedInput = useRef<BusyPeriodInput>(undefined);

  return async (input, idempotencyKey) => {
    const createPeriod = (busyPeriodInput: BusyPeriodInput) =>
      createBusyPeriod({ busyPeriodInput, 'Idempotency-Key': idempotencyKey }).unwrap();
    const updatePeriod = (id: string) =>
      updateBusyPeriod({ busyPeriodId: id, busyPeriodInput: input }).unwrap();

    if (busyPeriodId) return updatePeriod(busyPeriodId);
    try {
      return await createPeriod(input);
    } catch (error) {
      if (hasUnknownOutcome(error)) unconfirmedInput.current ??= input;
      if (getErrorCode(error) !== 'idempotency_key_reused' || !unconfirmedInput.current) {
        throw error;
      }
      // The form was edited after that attempt was applied. Repeating the attempt returns its period.
      return updatePeriod((await createPeriod(unconfirmedInput.current)).id);
    }
  };
}
