import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { getFieldErrorMessage, LIMITS, type BusyPeriodInput, type BusyPeriodPlace } from '@/api';
import { findLocationIssue } from '@/features/places/locationValidation';
import { MS_PER_DAY } from '@/utils/time';
import { createTextSchema } from '@/utils/validation';

import { getInstants, type BusyPeriodValues, type FormSettings } from './busyPeriodValues';

export type BusyPeriodFormApi = UseFormReturn<BusyPeriodValues, unknown, BusyPeriodInput>;

function getPlace(
  { placeKind, location }: BusyPeriodValues,
  premises: BusyPeriodPlace | null,
): BusyPeriodPlace | null {
  if (placeKind === 'premises') return premises;
  if (placeKind === 'none' || !location.pin) return null;
  return { addressText: location.addressText, lat: location.pin.lat, lng: location.pin.lng };
}

export function createBusyPeriodSchema({
  timeZone,
  premises,
}: FormSettings): z.ZodMiniType<BusyPeriodInput, BusyPeriodValues> {
  const labelSchema = createTextSchema(LIMITS.BusyPeriodInput.label);
  const maxDurationMs = LIMITS.createBusyPeriod.maxDurationDays * MS_PER_DAY;
  return z.pipe(
    z.custom<BusyPeriodValues>(),
    z.transform((values, context) => {
      function addIssue(name: keyof BusyPeriodValues, message: string | undefined): void {
        if (message) context.issues.push({ code: 'custom', path: [name], message, input: values });
      }

      const [start, end] = getInstants(values, timeZone);
      addIssue('label', labelSchema.safeParse(values.label).error?.issues[0]?.message);
      if (values.placeKind === 'address') {
        addIssue('location', findLocationIssue(values.location, 'address')?.message);
      }
      if (!start || !end) {
        addIssue(start ? 'end' : 'start', getFieldErrorMessage('time_skipped'));
        return z.NEVER;
      }
      const durationMs = end.getTime() - start.getTime();
      if (durationMs <= 0) addIssue('end', getFieldErrorMessage('window_reversed'));
      if (durationMs > maxDurationMs) addIssue('end', getFieldErrorMessage('period_too_long'));
      return {
        start: start.toISOString(),
        end: end.toISOString(),
        label: values.label,
        place: getPlace(values, premises),
      };
    }),
  );
}
