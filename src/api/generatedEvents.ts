// Generated from server/openapi.json by `npm run generate:api`.
export type EventPayloads = {
  'request:new': { requestId: string; };
  'request:changed': { requestId: string; };
  'offer:new': { offerId: string; requestId: string; };
  'offer:changed': { offerId: string; requestId: string; };
  'appointment:new': { appointmentId: string; requestId: string; };
  'appointment:changed': { appointmentId: string; requestId: string; };
  'appointment:cancelled': { appointmentId: string; requestId: string; };
  'schedule:changed': object;
  'profile:changed': { professionalId: string; };
  'notification:new': object;
  'moderation:changed': object;
  'message:new': { messageId: string; conversationId: string; requestId: string; };
  'conversation:changed': { conversationId: string; requestId: string; };
};
