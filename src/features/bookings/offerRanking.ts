import type { ReceivedOffer } from '@/api';

export const OFFER_SORTS = ['price', 'rating', 'time'] as const;
export const METRICS = ['price', 'time', 'duration', 'place', 'rating', 'completed'] as const;
export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

export type OfferSort = (typeof OFFER_SORTS)[number];
export type Metric = (typeof METRICS)[number];

type Comparator = (a: ReceivedOffer, b: ReceivedOffer) => number;

const COMPARATORS: Record<OfferSort, Comparator> = {
  price: (a, b) => a.priceCents - b.priceCents,
  rating: ({ professional: a }, { professional: b }) =>
    (b.ratingAvg ?? 0) - (a.ratingAvg ?? 0) || b.ratingCount - a.ratingCount,
  time: (a, b) => Date.parse(a.proposedStart) - Date.parse(b.proposedStart),
};

/** The lowest cost is the best. An offer whose cost is `Infinity` is never the best. */
const COST_FUNCTIONS: Record<Metric, (offer: ReceivedOffer) => number> = {
  price: (offer) => offer.priceCents,
  time: (offer) => (offer.isDifferentTime ? Infinity : Date.parse(offer.proposedStart)),
  duration: (offer) => offer.durationMin,
  place: (offer) =>
    offer.isDifferentPlace || offer.exceedsTravelRadius
      ? Infinity
      : (offer.premisesDistanceKm ?? 0),
  // Rounded to the one decimal that is shown, so that ratings that look equal are a tie.
  rating: ({ professional }) => -Math.round((professional.ratingAvg ?? 0) * 10),
  completed: ({ professional }) => -professional.completedCount,
};

/** An accepted offer comes first, then those that can be accepted. The price breaks ties. */
export function sortOffers(offers: ReceivedOffer[], sort: OfferSort): ReceivedOffer[] {
  return [...offers].sort(
    (a, b) =>
      Number(b.status === 'accepted') - Number(a.status === 'accepted') ||
      Number(b.actions.includes('accept')) - Number(a.actions.includes('accept')) ||
      COMPARATORS[sort](a, b) ||
      COMPARATORS.price(a, b),
  );
}

export function listAcceptableOffers(offers: ReceivedOffer[]): ReceivedOffer[] {
  return offers.filter((offer) => offer.actions.includes('accept'));
}

/** Returns the offers with the best value of `metric`, or none if all of them tie. */
export function findBestOffers(offers: ReceivedOffer[], metric: Metric): ReceivedOffer[] {
  const getCost = COST_FUNCTIONS[metric];
  const lowestCost = Math.min(...offers.map(getCost));
  const bestOffers = offers.filter((offer) => getCost(offer) === lowestCost);
  return bestOffers.length < offers.length ? bestOffers : [];
}

/** Returns the offers of `selectedIds`, or the first offers if too few of those remain. */
export function selectComparedOffers(
  offers: ReceivedOffer[],
  selectedIds: string[],
): ReceivedOffer[] {
  const selectedOffers = selectedIds.flatMap((id) => offers.find((offer) => offer.id === id) ?? []);
  return selectedOffers.length >= MIN_COMPARED_COUNT
    ? selectedOffers
    : offers.slice(0, MAX_COMPARED_COUNT);
}
