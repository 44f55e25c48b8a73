import { LIMITS, type ServiceType } from '@/api';

export const DURATION_LIMITS = LIMITS.OfferInput.durationMin;

const PRESETS_MIN: Record<ServiceType, number[]> = {
  cut: [30, 45, 60, 90],
  colour: [60, 120, 150, 180],
  styling: [30, 45, 60, 90],
  treatment: [30, 60, 90, 120],
  other: [30, 60, 90, 120],
};

/** Returns the whole minutes that `text` denotes, valid or not, or null. */
export function parseDuration(text: string): number | null {
  return /^\s*\d{1,4}\s*$/.test(text) ? Number(text) : null;
}

export function isValidDuration(minutes: number | null): minutes is number {
  const { minimum, maximum, multipleOf } = DURATION_LIMITS;
  return minutes !== null && minutes >= minimum && minutes <= maximum && minutes % multipleOf === 0;
}

/** Returns the service's presets in order, with `initialMinutes` in place of the nearest one. */
export function listDurationPresets(serviceType: ServiceType, initialMinutes: number): number[] {
  const presets = PRESETS_MIN[serviceType];
  const distances = presets.map((minutes) => Math.abs(minutes - initialMinutes));
  const nearestIndex = distances.indexOf(Math.min(...distances));
  return presets.map((minutes, index) => (index === nearestIndex ? initialMinutes : minutes));
}
