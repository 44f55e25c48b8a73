/**
 * Converts the responses that version 1 of the offline copy stored to the current types. A response
 * that gains a required field fails the type check here until its function supplies a value.
 */
import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { CachedData, EndpointName } from '@/api/cacheRules/types';
import type * as Api from '@/api/generated';
import type { Page } from '@/api/pagedEndpoints';

import type * as V1 from './version1Types';

/** The signed-in account is stored without a version, so put each default before the spread. */
export function migrateAccount(account: V1.Account): Api.Account {
  return {
    ...account,
    notificationPreferences: { messages: true, ...account.notificationPreferences },
  };
}

function migrateProfessionalSummary(summary: V1.ProfessionalSummary): Api.ProfessionalSummary {
  return { ...summary, salonName: null, spokenLanguages: [], priceRecord: null };
}

function migrateOwnProfile(profile: V1.OwnProfile): Api.OwnProfile {
  return {
    isPremisesPinExact: null,
    ...profile,
    ...migrateProfessionalSummary(profile),
    movableAppointmentCount: 0,
  };
}

function migratePublicProfile(profile: V1.PublicProfile): Api.PublicProfile {
  return {
    ...profile,
    ...migrateProfessionalSummary(profile),
    blockId: null,
    returningClientCount: 0,
  };
}

function migrateRequestSummary(request: V1.RequestSummary): Api.RequestSummary {
  return { ...request, version: 1, notes: [], personCount: null };
}

function migrateClientRequest(request: V1.ClientRequest): Api.ClientRequest {
  return {
    isPinExact: null,
    ...request,
    ...migrateRequestSummary(request),
    invitedProfessionalId: null,
    invitation: null,
    newOfferCount: 0,
  };
}

function migrateProfessionalRequest(request: V1.ProfessionalRequest): Api.ProfessionalRequest {
  return {
    ...request,
    ...migrateRequestSummary(request),
    isDirect: false,
    returningClientName: null,
    ownOffer: request.ownOffer && migrateOwnOffer(request.ownOffer),
  };
}

function migrateOwnOffer(offer: V1.OwnOffer): Api.OwnOffer {
  return { ...offer, isHidden: false, isSeen: false, appointmentStatus: null };
}

function migrateSentOffer(offer: V1.SentOffer): Api.SentOffer {
  return { ...migrateOwnOffer(offer), request: migrateRequestSummary(offer.request) };
}

function migrateReceivedOffer(offer: V1.ReceivedOffer): Api.ReceivedOffer {
  return { ...offer, isSeen: false, professional: migrateProfessionalSummary(offer.professional) };
}

function migrateAppointment(appointment: V1.AppointmentDetail): Api.AppointmentDetail {
  return {
    isPinExact: null,
    ...appointment,
    professional: migrateProfessionalSummary(appointment.professional),
    request: appointment.request && migrateRequestSummary(appointment.request),
    review: appointment.review && { ...appointment.review, reply: null },
    message: null,
    isMessageHidden: false,
    previousStart: null,
    rescheduleProposal: null,
    disputeDeadline: null,
    dispute: null,
    blockId: null,
  };
}

function migrateInboxItem(item: V1.InboxItem): Api.InboxItem {
  return { ...item };
}

function migrateReview(review: V1.PublicReview): Api.PublicReview {
  return { ...review };
}

type Pages<Item> = InfiniteData<Page<Item>, string | null>;

function createPagesMigration<Old, New>(migrateItem: (item: Old) => New) {
  return (data: Pages<Old>): Pages<New> => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.map(migrateItem) })),
  });
}

/** Has every endpoint that version 1 stored. */
const MIGRATIONS: { [Name in EndpointName]?: (data: never) => CachedData<Name> } = {
  getAccount: migrateAccount,
  getAppointment: migrateAppointment,
  getOwnProfile: migrateOwnProfile,
  getProfessional: migratePublicProfile,
  getRequest: (request: V1.ClientRequest | V1.ProfessionalRequest) =>
    request.view === 'client' ? migrateClientRequest(request) : migrateProfessionalRequest(request),
  getUnreadCount: (count: V1.UnreadCount) => count,
  listAppointmentPages: createPagesMigration(migrateAppointment),
  listBlockPages: createPagesMigration((person: V1.BlockedPerson) => person),
  listNearbyRequestPages: createPagesMigration(migrateProfessionalRequest),
  listNotificationPages: createPagesMigration(migrateInboxItem),
  listPortfolio: (page: Page<V1.PortfolioImage>) => page,
  listReceivedOfferPages: createPagesMigration(migrateReceivedOffer),
  listRequestPages: createPagesMigration(migrateClientRequest),
  listReviewPages: createPagesMigration(migrateReview),
  listSentOfferPages: createPagesMigration(migrateSentOffer),
};

export function migrateVersion1Data(endpointName: string, data: unknown): unknown {
  return MIGRATIONS[endpointName as EndpointName]?.(data as never);
}
