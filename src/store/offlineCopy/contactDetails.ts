/** Removes the other party's contact details from every cached copy of an appointment. */
import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/api/api';
import type { AppointmentDetail } from '@/api/generated';
import { LIMITS } from '@/api/generatedLimits';
import { getNow } from '@/utils/clock';
import { MS_PER_DAY } from '@/utils/time';

import { sessionStarted } from '../session';
import type { AppThunk, StartListening } from '../store';

const CONTACT_PERIOD_MS = LIMITS.getAppointment.contactPeriodDays * MS_PER_DAY;
const NO_ADDRESS = { addressText: null, addressDetails: null, lat: null, lng: null };

function updateCachedAppointments(update: (draft: AppointmentDetail) => void): AppThunk<void> {
  const { selectCachedArgsForQuery, updateQueryData } = api.util;
  return (dispatch, getState) => {
    for (const arg of selectCachedArgsForQuery(getState(), 'getAppointment')) {
      dispatch(updateQueryData('getAppointment', arg, update));
    }
    for (const arg of selectCachedArgsForQuery(getState(), 'listAppointmentPages')) {
      dispatch(
        updateQueryData('listAppointmentPages', arg, ({ pages }) =>
          pages.flatMap((page) => page.items).forEach(update),
        ),
      );
    }
  };
}

/** Clears each contact field that is null in the same appointment of `response`. */
function removeWithdrawnContacts(response: AppointmentDetail[]): AppThunk<void> {
  const appointmentsById = new Map(response.map((appointment) => [appointment.id, appointment]));
  return updateCachedAppointments((draft) => {
    const current = appointmentsById.get(draft.id);
    if (!current) return;
    if (current.client.phone === null) draft.client.phone = null;
    if (current.client.email === null) draft.client.email = null;
    if (current.professionalPhone === null) draft.professionalPhone = null;
    if (current.addressText === null) Object.assign(draft, NO_ADDRESS);
  });
}

/** The server omits the same fields after the contact period, but an offline phone gets no response. */
function removeExpiredContacts(accountId: string | undefined): AppThunk<void> {
  const now = getNow().getTime();
  return updateCachedAppointments((draft) => {
    if (now <= Date.parse(draft.end) + CONTACT_PERIOD_MS) return;
    Object.assign(draft.client, { phone: null, email: null });
    draft.professionalPhone = null;
    const isOtherPartysAddress = draft.placeType === 'client' && draft.clientId !== accountId;
    if (isOtherPartysAddress) Object.assign(draft, NO_ADDRESS);
  });
}

export function addContactListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.getAppointment.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(removeWithdrawnContacts([payload])),
  });

  startListening({
    matcher: api.endpoints.listAppointmentPages.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(removeWithdrawnContacts(payload.pages.flatMap((page) => page.items))),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, api.internalActions.onFocus),
    effect: (_action, { dispatch, getState }) =>
      dispatch(removeExpiredContacts(getState().session.account?.id)),
  });
}
