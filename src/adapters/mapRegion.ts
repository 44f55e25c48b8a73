import type { Coordinates } from './types';

const KM_PER_LATITUDE_DEGREE = 111.32;
const DEFAULT_SPAN_KM = 4;
const SPAN_PER_RADIUS = 2.4;

export function convertKmToDegrees(distanceKm: number, latitude: number): Coordinates {
  const lat = distanceKm / KM_PER_LATITUDE_DEGREE;
  return { lat, lng: lat / Math.cos((latitude * Math.PI) / 180) };
}

/** Returns the size of the area that a map must show: the circle, if any, with a margin. */
export function getVisibleSpan(position: Coordinates, radiusKm?: number): Coordinates {
  return convertKmToDegrees(radiusKm ? radiusKm * SPAN_PER_RADIUS : DEFAULT_SPAN_KM, position.lat);
}
