/** The cache tags. `cacheRules/` says which queries have each, and what makes it stale. */
export const TAGS = [
  'Account',
  'Appointment', // id: the appointment
  'AppointmentList', // id: the period
  'BlockList',
  'Inbox',
  'Moderation',
  'NearbyList',
  'Portfolio',
  'Profile', // id: the professional
  'ReceivedOfferList', // id: the request
  'Request', // id: the request
  'RequestList',
  'Schedule', // Whatever depends on the times at which the signed-in professional is free.
  'SentOfferList',
] as const;

export type TagType = (typeof TAGS)[number];

/** Invalidating a tag without an `id` invalidates every tag of its type. */
export type Tag = TagType | { type: TagType; id: string | undefined };
