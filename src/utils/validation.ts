import * as z from 'zod/mini';

import { getFieldErrorMessage, type FieldErrorCode } from '@/api/errors';

import { countCharacters } from './text';

/** Zod options whose message is the one shown for the server's error `code`. */
function createErrorOptions(code: FieldErrorCode): { error: () => string } {
  return { error: () => getFieldErrorMessage(code) };
}

type TextLimits = { maxLength: number };

/** `limits` comes from `LIMITS`. */
export function createTextSchema({ maxLength }: TextLimits): z.ZodMiniString<string> {
  return z
    .string()
    .check(z.refine((text) => countCharacters(text) <= maxLength, createErrorOptions('too_long')));
}

export function createRequiredTextSchema(limits: TextLimits): z.ZodMiniString<string> {
  return createTextSchema(limits).check(
    z.refine((text) => text.trim() !== '', createErrorOptions('required')),
  );
}
