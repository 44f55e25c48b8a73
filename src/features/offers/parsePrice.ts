const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u2060\ufeff]/g;
const CURRENCY = /^(?:€|euro?|ευρ[ωώ])\s*|\s*(?:€|euros?|eur|ευρ[ωώ])$/i;
// Groups: the whole euros, their thousands separator, the decimal separator, the cents.
// In Dutch, a dash after the decimal separator denotes zero cents.
const AMOUNT = /^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:([.,])(?:(\d{1,2})|[-–—]{1,2}))?$/;

/**
 * Returns the cents that `text` denotes, or null if it is malformed or ambiguous. A price has at
 * most two decimals, so a separator before three digits groups thousands in every language.
 */
export function parsePrice(text: string): number | null {
  const amount = text.replace(INVISIBLE_CHARACTERS, '').trim().replace(CURRENCY, '');
  const match = AMOUNT.exec(amount);
  if (!match) return null;
  const [, euros = '', thousandsSeparator, decimalSeparator, cents = ''] = match;
  if (thousandsSeparator && thousandsSeparator === decimalSeparator) return null;
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}
