/**
 * API responses for `renderComponent`: a cut on 16 January 2027 in Athens, requested for 10:00 to
 * 14:00 and offered for €40 from 10:00 to 11:00. Each has only the fields that tests need.
 */
import type * as Api from '../api/generated';

export const BEFORE_START = '2027-01-10T12:00:00Z';
export const START = '2027-01-16T08:00:00Z';
export const END = '2027-01-16T09:00:00Z';

const REQUEST_SUMMARY: Partial<Api.RequestSummary> = {
  id: 'request',
  serviceType: 'cut',
  description: 'Shoulder length, please.',
  notes: [],
  personCount: null,
  photos: [],
  date: '2027-01-16',
  timeFrom: '10:00',
  timeTo: '14:00',
  locality: 'Pangrati, Athens',
  country: 'GR',
  placePreference: 'either',
  travelRadiusKm: null,
  status: 'open',
  offerCount: 0,
  createdAt: BEFORE_START,
};

const PROFESSIONAL: Partial<Api.ProfessionalSummary> = {
  id: 'professional',
  displayName: 'Sofia Nikolaou',
  avatar: null,
  isVerified: true,
  isActive: true,
  ratingAvg: null,
  ratingCount: 0,
  completedCount: 0,
  cancelledCount: 0,
  salonName: null,
  spokenLanguages: [],
  priceRecord: null,
};

export function buildClientRequest(overrides: Partial<Api.ClientRequest> = {}) {
  return {
    ...REQUEST_SUMMARY,
    view: 'client',
    addressText: 'Filolaou 84',
    notifiedCount: 4,
    lowestPriceCents: null,
    bidders: [],
    booking: null,
    invitation: null,
    actions: ['cancel'],
    ...overrides,
  } as Api.ClientRequest;
}

export function buildBookedRequest(overrides: Partial<Api.Booking> = {}) {
  const booking = {
    appointmentId: 'appointment',
    professional: PROFESSIONAL,
    priceCents: 4000,
    start: START,
    end: END,
    isCancelled: false,
    ...overrides,
  } as Api.Booking;
  return buildClientRequest({ status: 'booked', booking, actions: ['duplicate'] });
}

export function buildProfessionalRequest(overrides: Partial<Api.ProfessionalRequest> = {}) {
  return {
    ...REQUEST_SUMMARY,
    view: 'professional',
    lat: 37.97,
    lng: 23.74,
    distanceKm: 1,
    ownOffer: null,
    hasScheduleFit: false,
    actions: overrides.ownOffer ? [] : ['offer'],
    ...overrides,
  } as Api.ProfessionalRequest;
}

export function buildSentOffer(overrides: Partial<Api.SentOffer> = {}) {
  return {
    id: 'offer',
    priceCents: 4000,
    durationMin: 60,
    proposedStart: START,
    placeType: 'client',
    status: 'pending',
    closeReason: null,
    appointmentId: null,
    actions: ['edit', 'withdraw'],
    request: REQUEST_SUMMARY,
    ...overrides,
  } as Api.SentOffer;
}

export function buildAppointment(overrides: Partial<Api.AppointmentDetail> = {}) {
  return {
    id: 'appointment',
    serviceType: 'cut',
    priceCents: 4000,
    start: START,
    end: END,
    placeType: 'client',
    addressText: 'Filolaou 84',
    locality: 'Pangrati, Athens',
    country: 'GR',
    status: 'scheduled',
    message: null,
    isMessageHidden: false,
    previousStart: null,
    rescheduleProposal: null,
    cancelledBy: null,
    disputeDeadline: null,
    dispute: null,
    client: { displayName: 'Eleni Papadaki', shortName: 'Eleni P.', phone: null, email: null },
    professional: PROFESSIONAL,
    professionalPhone: null,
    actions: ['cancel'],
    ...overrides,
  } as Api.AppointmentDetail;
}

export function buildPublicProfile(overrides: Partial<Api.PublicProfile> = {}) {
  return {
    ...PROFESSIONAL,
    bio: 'Colourist for eleven years.',
    services: ['cut'],
    portfolio: [],
    returningClientCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
    ...overrides,
  } as Api.PublicProfile;
}

export function buildReceivedOffer(overrides: Partial<Api.ReceivedOffer> = {}) {
  return {
    id: 'offer',
    professional: buildPublicProfile() as Api.ProfessionalSummary,
    portfolioPreview: [],
    priceCents: 4000,
    durationMin: 60,
    proposedStart: START,
    placeType: 'client',
    premisesLocality: null,
    premisesDistanceKm: null,
    message: null,
    status: 'pending',
    actions: ['accept'],
    ...overrides,
  } as Api.ReceivedOffer;
}
