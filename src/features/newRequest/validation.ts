import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { getFieldErrorMessage, LIMITS, type PlacePreference } from '@/api';
import { findLocationIssue, type LocationKind } from '@/features/places/locationValidation';
import { i18n } from '@/i18n';
import { getNow } from '@/utils/clock';
import { createTextSchema } from '@/utils/validation';

import type { RequestDraft, ValidDraft } from './draft';
import { findScheduleError } from './schedule';
import { findIncompleteStepIndex } from './steps';

export type RequestForm = UseFormReturn<RequestDraft, unknown, ValidDraft>;

const textSchema = z.object({ description: createTextSchema(LIMITS.RequestInput.description) });

type Issue = { path: PropertyKey[]; message: string };

export function getLocationKind(placePreference: PlacePreference): LocationKind {
  return placePreference === 'premises' ? 'origin' : 'addressWithDetails';
}

function listIssues(draft: RequestDraft): Issue[] {
  const missingChoices = (['serviceType', 'date'] as const)
    .filter((name) => draft[name] === null)
    .map((name) => ({ path: [name], message: i18n.t(`newRequest:required.${name}`) }));
  const issues: Issue[] = [...missingChoices, ...(textSchema.safeParse(draft).error?.issues ?? [])];
  const scheduleError = findScheduleError(draft, getNow());
  if (scheduleError) {
    issues.push({ path: [scheduleError.field], message: getFieldErrorMessage(scheduleError.code) });
  }
  const locationIssue = findLocationIssue(draft.location, getLocationKind(draft.placePreference));
  if (locationIssue) {
    issues.push({ path: ['location'], message: locationIssue.message });
  } else if (draft.isOutsideCountries) {
    issues.push({ path: ['location'], message: getFieldErrorMessage('outside_service_countries') });
  }
  return issues;
}

// One check over the whole draft, because an object schema skips its cross-field checks while a
// field of a later step is still empty.
export const draftSchema = z.pipe(
  z.custom<RequestDraft>(),
  z.custom<ValidDraft>().check(
    z.superRefine((draft, context) => {
      for (const { path, message } of listIssues(draft)) {
        context.addIssue({ code: 'custom', path, message });
      }
    }),
  ),
);

/** Returns the index of the last step that `draft` may reach. */
export function findReachableStepIndex(draft: RequestDraft): number {
  const issues = listIssues(draft);
  return findIncompleteStepIndex((name) => issues.some(({ path }) => path[0] === name));
}
