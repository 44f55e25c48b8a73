// At the title size, a longer price overflows a comparison's column or displaces a card's name.
const MAX_TITLE_LENGTH = 7;

/** Returns the largest text variant that fits each of `formattedPrices` on a 360 px screen. */
export function getPriceVariant(formattedPrices: string[]): 'title' | 'heading' {
  return formattedPrices.some(({ length }) => length > MAX_TITLE_LENGTH) ? 'heading' : 'title';
}
