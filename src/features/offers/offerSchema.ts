import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { LIMITS, type OfferInput, type OfferOptions } from '@/api';
import { i18n, type Formatters } from '@/i18n';
import { createTextSchema } from '@/utils/validation';

import { DURATION_LIMITS, isValidDuration, parseDuration } from './duration';
import { parsePrice } from './parsePrice';

const PRICE_LIMITS = LIMITS.OfferInput.priceCents;

/** `price` and `duration` hold the text as typed; `proposedStart` is a timestamp. */
export type OfferValues = {
  price: string;
  duration: string;
  proposedStart: number | null;
  placeType: OfferInput['placeType'];
  message: string;
};

export type OfferFormApi = UseFormReturn<OfferValues, unknown, OfferInput>;

export function createOfferSchema({
  formatPrice,
}: Formatters): z.ZodMiniType<OfferInput, OfferValues> {
  const priceRangeError = i18n.t('offers:form.errors.priceRange', {
    minimum: formatPrice(PRICE_LIMITS.minimum),
    maximum: formatPrice(PRICE_LIMITS.maximum),
  });
  const price = z.pipe(
    z.pipe(z.string().check(z.regex(/\S/, priceRangeError)), z.transform(parsePrice)),
    z
      .number(i18n.t('offers:form.errors.priceFormat'))
      .check(
        z.gte(PRICE_LIMITS.minimum, priceRangeError),
        z.lte(PRICE_LIMITS.maximum, priceRangeError),
      ),
  );
  const durationError = i18n.t('offers:form.errors.duration', DURATION_LIMITS);
  const duration = z.pipe(
    z.pipe(z.string(), z.transform(parseDuration)),
    z.number(durationError).check(z.refine(isValidDuration, durationError)),
  );
  const fields = z.object({
    price,
    duration,
    proposedStart: z.pipe(z.nullable(z.number()), z.number(i18n.t('offers:form.errors.start'))),
    placeType: z.enum(['client', 'premises']),
    message: createTextSchema(LIMITS.OfferInput.message),
  });
  return z.pipe(
    fields,
    z.transform((values) => ({
      priceCents: values.price,
      durationMin: values.duration,
      proposedStart: new Date(values.proposedStart).toISOString(),
      placeType: values.placeType,
      message: values.message,
    })),
  );
}

/** The server's defaults are those of the edited offer, or else of the last offer for the service. */
export function getInitialValues(options: OfferOptions, { formatPrice }: Formatters): OfferValues {
  const { priceCents, durationMin, placeType, proposedStart, message } = options.offerDefaults;
  const start = proposedStart ?? options.suggestedStart;
  return {
    price: priceCents === null ? '' : formatPrice(priceCents).replace(/[€\s]/g, ''),
    duration: String(durationMin),
    proposedStart: start === null ? null : Date.parse(start),
    placeType,
    message: message ?? '',
  };
}
