import { useEffect, useRef } from 'react';

import { api, type AppointmentDetail } from '@/api';
import { useAppDispatch } from '@/store';

import { getPhase, type Phase } from './phases';

/** Refetches when the appointment starts or ends, which changes its `actions` without an event. */
export function usePhase(appointment: AppointmentDetail, now: Date): Phase {
  const dispatch = useAppDispatch();
  const phase = getPhase(appointment, now);
  const previousPhase = useRef(phase);
  useEffect(() => {
    if (phase !== previousPhase.current && (phase === 'inProgress' || phase === 'ended')) {
      dispatch(api.util.invalidateTags(['Appointment', 'AppointmentList']));
    }
    previousPhase.current = phase;
  }, [dispatch, phase]);
  return phase;
}
