/** The cache tags. `cacheRules/` declares which queries provide each, and what invalidates it. */
export const TAGS = [
  'Account',
  'Appointment', // id: the appointment
  'AppointmentList', // id: the period
  'BlockList',
  'CalendarFeed',
  'Conversation', // id: the conversation
  'ConversationList',
  'DecidingFactor', // id: the appointment
  'Inbox',
  'Moderation',
  'NearbyList',
  'Overview',
  'Portfolio',
  'Profile', // id: the professional
  'ReceivedOfferList', // id: the request
  'Request', // id: the request
  'RequestList',
  'Schedule', // Queries that depend on the signed-in professional's availability.
  'SentOfferList',
] as const;

export type TagType = (typeof TAGS)[number];

/** Invalidating a tag without an `id` invalidates every tag of its type. */
export type Tag = TagType | { type: TagType; id: string | undefined };
