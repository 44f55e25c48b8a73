import type { Tag } from '../tags';

import { listRequestTags } from './requests';
import type { CacheRules } from './types';

type AppointmentIds = { appointmentId: string; requestId?: string };

function listBookingTags(requestId: string | undefined): Tag[] {
  return [...listRequestTags(requestId), { type: 'AppointmentList', id: 'upcoming' }, 'Schedule'];
}

/** A change can move the appointment between the periods, and shows on its request and offer. */
function listAppointmentTags({ appointmentId, requestId }: AppointmentIds): Tag[] {
  return [
    ...listRequestTags(requestId),
    { type: 'Appointment', id: appointmentId },
    'AppointmentList',
    'Schedule',
  ];
}

/** Without `appointmentId`, as after a failed call, it covers every appointment. */
function listDetailTags(appointmentId: string | undefined): Tag[] {
  return [{ type: 'Appointment', id: appointmentId }, 'AppointmentList'];
}

export const appointmentRules: CacheRules = {
  queries: {
    getAppointment: ({ appointmentId }) => [{ type: 'Appointment', id: appointmentId }],
    getRescheduleOptions: ({ appointmentId }) => [{ type: 'Appointment', id: appointmentId }],
    listAppointmentPages: ({ period }) => [{ type: 'AppointmentList', id: period ?? undefined }],
    listOpenDisputePages: ['Moderation'],
  },
  mutations: {
    acceptOffer: (_arg, appointment) => listBookingTags(appointment?.requestId),
    cancelAppointment: ({ appointmentId }, appointment) =>
      listAppointmentTags({ appointmentId, requestId: appointment?.requestId }),
    completeAppointment: ({ appointmentId }, appointment) =>
      listAppointmentTags({ appointmentId, requestId: appointment?.requestId }),
    proposeReschedule: ({ appointmentId }) => listDetailTags(appointmentId),
    acceptReschedule: (_arg, appointment) => [
      ...listBookingTags(appointment?.requestId),
      ...listDetailTags(appointment?.id),
    ],
    declineReschedule: (_arg, proposal) => listDetailTags(proposal?.appointmentId),
    withdrawReschedule: (_arg, proposal) => listDetailTags(proposal?.appointmentId),
    createDispute: ({ appointmentId }) => listDetailTags(appointmentId),
    decideDispute: ['Moderation'],
    createReview: ({ appointmentId }) => [
      { type: 'Appointment', id: appointmentId },
      { type: 'AppointmentList', id: 'past' },
    ],
  },
  events: {
    'appointment:new': ({ requestId }) => listBookingTags(requestId),
    'appointment:changed': listAppointmentTags,
    'appointment:cancelled': listAppointmentTags,
  },
};
