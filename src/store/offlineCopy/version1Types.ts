/** The responses as version 1 of the offline copy stored them. These types never change. */
export type Role = 'client' | 'professional' | 'moderator';
export type Country = 'GR' | 'NL';
export type Language = 'en' | 'el' | 'nl';
export type NotificationSettings = {
  newRequests: boolean;
  offers: boolean;
  reminders: boolean;
  email: boolean;
  onlyMyServices: boolean;
  quietFrom: string | null;
  quietTo: string | null;
  pausedUntil: string | null;
};
export type Account = {
  id: string;
  role: Role;
  email: string;
  displayName: string;
  phone: string | null;
  country: Country;
  language: Language;
  createdAt: string;
  isNameLocked: boolean;
  notificationPreferences: NotificationSettings;
};
export type ServiceType = 'cut' | 'colour' | 'styling' | 'treatment' | 'other';
export type BlockedRequest = {
  serviceType: ServiceType;
  locality: string;
  date: string;
};
export type BlockedPerson = {
  id: string;
  displayName: string | null;
  request: BlockedRequest | null;
  createdAt: string;
};
export type PlaceType = 'client' | 'premises';
export type AppointmentStatus = 'scheduled' | 'completed' | 'cancelled';
export type CancellationReason = 'plans_changed' | 'illness' | 'no_show' | 'account_closed';
export type AppointmentClient = {
  displayName: string;
  shortName: string;
  isActive: boolean;
  phone: string | null;
  email: string | null;
};
export type FileLink = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type ProfessionalSummary = {
  id: string;
  displayName: string;
  avatar: FileLink | null;
  isVerified: boolean;
  isActive: boolean;
  ratingAvg: number | null;
  ratingCount: number;
  completedCount: number;
  cancelledCount: number;
};
export type HairLength = 'short' | 'medium' | 'long' | 'very_long';
export type HairTexture = 'straight' | 'wavy' | 'curly' | 'coily';
export type ColorHistory = 'natural' | 'dyed' | 'bleached';
export type PlacePreference = 'client' | 'premises' | 'either';
export type RequestStatus = 'open' | 'booked' | 'cancelled' | 'expired';
export type RequestSummary = {
  id: string;
  serviceType: ServiceType;
  description: string;
  photos: FileLink[];
  photoUrls: string[];
  hairLength: HairLength | null;
  hairTexture: HairTexture | null;
  colorHistory: ColorHistory | null;
  date: string;
  timeFrom: string;
  timeTo: string;
  locality: string;
  country: Country;
  placePreference: PlacePreference;
  travelRadiusKm: number | null;
  status: RequestStatus;
  offerCount: number;
  createdAt: string;
};
export type AppointmentReview = {
  stars: number;
  text: string | null;
};
export type AppointmentDetail = {
  id: string;
  requestId: string;
  offerId: string;
  clientId: string;
  professionalId: string;
  serviceType: ServiceType;
  priceCents: number;
  start: string;
  end: string;
  placeType: PlaceType;
  addressText: string | null;
  addressDetails: string | null;
  lat: number | null;
  lng: number | null;
  locality: string;
  country: Country;
  status: AppointmentStatus;
  cancelledBy: Role | null;
  cancellationReasonCode: CancellationReason | null;
  cancellationReason: string | null;
  client: AppointmentClient;
  professional: ProfessionalSummary;
  professionalPhone: string | null;
  request: RequestSummary | null;
  review: AppointmentReview | null;
  actions: ('cancel' | 'report_no_show' | 'complete' | 'review' | 'duplicate')[];
};
export type OfferAuthor = {
  displayName: string;
  avatar: FileLink | null;
};
export type Booking = {
  appointmentId: string;
  professional: OfferAuthor;
  priceCents: number;
  start: string;
  end: string;
  isCancelled: boolean;
};
export type ClientRequest = RequestSummary & {
  view: 'client';
  clientId: string;
  lat: number | null;
  lng: number | null;
  addressText: string | null;
  addressDetails: string | null;
  notifiedCount: number | null;
  lowestPriceCents: number | null;
  bidders: OfferAuthor[];
  booking: Booking | null;
  actions: ('cancel' | 'duplicate')[];
};
export type PortfolioImage = {
  id: string;
  image: FileLink;
  caption: string | null;
  createdAt: string;
};
export type DocumentKind = 'id' | 'licence';
export type Document = {
  id: string;
  kind: DocumentKind;
  file: FileLink;
  contentType: string;
  submittedAt: string;
};
export type NotificationKind =
  | 'new_request'
  | 'request_expired'
  | 'new_offer'
  | 'offer_changed'
  | 'offer_withdrawn'
  | 'offer_declined'
  | 'appointment_booked'
  | 'appointment_cancelled'
  | 'appointment_reminder'
  | 'review_prompt'
  | 'new_review'
  | 'review_reply'
  | 'verification_approved'
  | 'verification_rejected'
  | 'item_hidden'
  | 'item_restored'
  | 'report_resolved'
  | 'account_suspended'
  | 'suspension_lifted';
export type InboxItem = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  isRead: boolean;
  createdAt: string;
  requestId: string | null;
  appointmentId: string | null;
  professionalId: string | null;
};
export type UnreadCount = {
  unreadCount: number;
};
export type OfferStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn';
export type OfferCloseReason =
  | 'other_offer_chosen'
  | 'request_cancelled'
  | 'expired'
  | 'hidden'
  | 'withdrawn'
  | 'schedule_conflict'
  | 'unavailable';
export type SentOffer = OwnOffer & {
  request: RequestSummary;
};
export type ReceivedOffer = {
  id: string;
  requestId: string;
  professionalId: string;
  professional: ProfessionalSummary;
  portfolioPreview: PortfolioImage[];
  priceCents: number;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
  premisesLocality: string | null;
  premisesDistanceKm: number | null;
  message: string | null;
  status: OfferStatus;
  version: number;
  isDifferentTime: boolean;
  isDifferentPlace: boolean;
  exceedsTravelRadius: boolean;
  createdAt: string;
  actions: 'accept'[];
};
export type PublicProfile = ProfessionalSummary & {
  bio: string;
  services: ServiceType[];
  areaLocality: string | null;
  premisesLocality: string | null;
  portfolio: PortfolioImage[];
  ratingDistribution: number[];
  createdAt: string;
};
export type VerificationStatus = 'unsubmitted' | 'pending' | 'verified' | 'rejected';
export type VerificationStep = 'bio' | 'services' | 'area' | 'id' | 'licence';
export type OwnProfile = ProfessionalSummary & {
  country: Country;
  bio: string;
  services: ServiceType[];
  sharesPhone: boolean;
  premisesAddress: string | null;
  premisesLat: number | null;
  premisesLng: number | null;
  areaLat: number | null;
  areaLng: number | null;
  areaRadiusKm: number | null;
  areaLocality: string | null;
  portfolioCount: number;
  documents: Document[];
  verification: VerificationStatus;
  rejectionReason: string | null;
  missingSteps: VerificationStep[];
  canSubmit: boolean;
  canEditDocuments: boolean;
};
export type OwnOffer = {
  id: string;
  requestId: string;
  professionalId: string;
  priceCents: number;
  durationMin: number;
  proposedStart: string;
  placeType: PlaceType;
  message: string | null;
  status: OfferStatus;
  closeReason: OfferCloseReason | null;
  version: number;
  isDifferentTime: boolean;
  appointmentId: string | null;
  createdAt: string;
  actions: ('edit' | 'withdraw')[];
};
export type ProfessionalRequest = RequestSummary & {
  view: 'professional';
  lat: number | null;
  lng: number | null;
  distanceKm: number | null;
  ownOffer: OwnOffer | null;
  hasScheduleFit: boolean;
  actions: 'offer'[];
};
export type Reply = {
  text: string;
  createdAt: string;
};
export type PublicReview = {
  id: string;
  professionalId: string;
  authorName: string;
  serviceType: ServiceType;
  stars: number;
  text: string | null;
  createdAt: string;
  reply: Reply | null;
  actions: ('reply' | 'report' | 'report_reply')[];
};
