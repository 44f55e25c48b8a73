import type { OfferInput, RequestInput, SentOffer, SignedIn } from '../api/generated';
import { PREMISES, type TestApi } from './TestApi';

type OfferOptions = Partial<OfferInput> & { displayName: string; time?: string };

export const THREE_OFFERS: OfferOptions[] = [
  { displayName: 'Nikos Pappas', priceCents: 6200, time: '10:00' },
  { displayName: 'Sofia Nikolaou', priceCents: 4000, time: '11:00' },
  { displayName: 'Anna Vlachou', priceCents: 7000, time: '15:00' },
];

/** Creates a client with one request, and a professional for each of `offerOptions`. */
export async function createRequestWithOffers(
  testApi: TestApi,
  offerOptions: OfferOptions[],
  overrides: Partial<RequestInput> = {},
) {
  const client = await testApi.createClient();
  const request = await testApi.createRequest(client, overrides);
  const professionals: SignedIn[] = [];
  const offers: SentOffer[] = [];
  for (const { displayName, ...options } of offerOptions) {
    const profile = options.placeType === 'premises' ? PREMISES : {};
    const professional = await testApi.createProfessional({ displayName, profile });
    professionals.push(professional);
    offers.push(await testApi.createOffer(professional, request, options));
  }
  return { client, request, professionals, offers, path: `/requests/${request.id}` };
}

export function changeOfferPrice(
  testApi: TestApi,
  professional: SignedIn,
  { id, durationMin, proposedStart, placeType }: SentOffer,
  priceCents: number,
) {
  const body = { priceCents, durationMin, proposedStart, placeType };
  return testApi.send(professional, 'PUT', `/v1/offers/${id}`, body);
}
