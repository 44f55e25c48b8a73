import type { ProfessionalSummary, ReceivedOffer } from '@/api';

import { findBestOffers, selectComparedOffers, sortOffers, type Metric } from './offerRanking';

type Overrides = Partial<ReceivedOffer & ProfessionalSummary>;

function buildOffer(id: string, overrides: Overrides = {}) {
  const { ratingAvg = null, ratingCount = 0, completedCount = 0, ...offer } = overrides;
  return {
    id,
    status: 'pending',
    actions: ['accept'],
    priceCents: 4000,
    durationMin: 60,
    proposedStart: '2027-01-16T09:00:00Z',
    premisesDistanceKm: null,
    professional: { ratingAvg, ratingCount, completedCount },
    ...offer,
  } as ReceivedOffer;
}

function listIds(offers: ReceivedOffer[]) {
  return offers.map(({ id }) => id);
}

describe('sortOffers', () => {
  test.each([
    ['the lower price', 'price', { priceCents: 900 }, { priceCents: 10_000 }],
    ['the higher rating', 'rating', { ratingAvg: 4.9 }, { ratingAvg: 4.2 }],
    ['a one-star rating before no rating', 'rating', { ratingAvg: 1 }, { priceCents: 500 }],
    ['the larger review count on equal ratings', 'rating', { ratingCount: 9 }, { ratingCount: 2 }],
    ['the earlier start', 'time', { proposedStart: '2027-01-16T08:00:00Z' }, {}],
    ['the lower price on equal starts', 'time', { priceCents: 3000 }, {}],
    ['the accepted offer', 'price', { status: 'accepted', priceCents: 9000 }, {}],
  ] as const)('puts first %s', (_name, sort, first, second) => {
    const offers = [buildOffer('second', second), buildOffer('first', first)];

    expect(listIds(sortOffers(offers, sort))).toEqual(['first', 'second']);
  });

  test('puts last an offer that can no longer be accepted', () => {
    const offers = [buildOffer('passed', { priceCents: 900, actions: [] }), buildOffer('open')];

    expect(listIds(sortOffers(offers, 'price'))).toEqual(['open', 'passed']);
  });
});

describe('findBestOffers', () => {
  test.each<[Metric, Overrides, Overrides]>([
    ['price', { priceCents: 3999 }, {}],
    ['time', { proposedStart: '2027-01-16T08:00:00Z' }, {}],
    ['time', {}, { proposedStart: '2027-01-16T05:00:00Z', isDifferentTime: true }],
    ['duration', { durationMin: 45 }, {}],
    ['place', {}, { premisesDistanceKm: 0.5 }],
    ['place', { premisesDistanceKm: 2 }, { isDifferentPlace: true }],
    ['rating', { ratingAvg: 3 }, {}],
    ['completed', { completedCount: 1 }, {}],
  ])('by %s prefers %j to %j', (metric, best, other) => {
    const offers = [buildOffer('other', other), buildOffer('best', best)];

    expect(listIds(findBestOffers(offers, metric))).toEqual(['best']);
  });

  test('returns every offer that shares the best value', () => {
    const offers = [buildOffer('a'), buildOffer('b'), buildOffer('c', { priceCents: 5000 })];

    expect(listIds(findBestOffers(offers, 'price'))).toEqual(['a', 'b']);
  });

  test('returns nothing when all ratings round to the same value', () => {
    const offers = [buildOffer('a', { ratingAvg: 4.66 }), buildOffer('b', { ratingAvg: 4.72 })];

    expect(findBestOffers(offers, 'rating')).toEqual([]);
  });
});

describe('selectComparedOffers', () => {
  const offers = ['a', 'b', 'c', 'd'].map((id) => buildOffer(id));

  test('returns the selected offers', () => {
    expect(listIds(selectComparedOffers(offers, ['b', 'd']))).toEqual(['b', 'd']);
  });

  test('returns the first three when only one selected offer remains', () => {
    expect(listIds(selectComparedOffers(offers, ['d', 'withdrawn']))).toEqual(['a', 'b', 'c']);
  });
});
