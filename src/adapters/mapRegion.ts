import type { Coordinates } from './types';

const KM_PER_LATITUDE_DEGREE = 111.32;
const MIN_SPAN_KM = 4;
const SPAN_PER_RADIUS = 2.4;
const DOOR_SPAN_KM = 0.4;

export const APPROXIMATE_PIN = { radiusKm: 0.6, opacity: 0.6 };

export function convertKmToDegrees(distanceKm: number, latitude: number): Coordinates {
  const lat = distanceKm / KM_PER_LATITUDE_DEGREE;
  return { lat, lng: lat / Math.cos((latitude * Math.PI) / 180) };
}

/** Returns the size of the area that a map must show: the circle, if any, with a margin. */
export function getVisibleSpan(position: Coordinates, radiusKm = 0): Coordinates {
  return convertKmToDegrees(Math.max(MIN_SPAN_KM, radiusKm * SPAN_PER_RADIUS), position.lat);
}

/** Returns the size of an area in which single buildings can be told apart. */
export function getDoorSpan(position: Coordinates): Coordinates {
  return convertKmToDegrees(DOOR_SPAN_KM, position.lat);
}
