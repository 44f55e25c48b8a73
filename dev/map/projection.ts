import type { Coordinates } from '@/adapters';
import { convertKmToDegrees, getVisibleSpan } from '@/adapters/mapRegion';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** An equirectangular projection around `center`, which is accurate at the scale of a city. */
export type Viewport = Size & { center: Coordinates; pixelsPerKm: number };

export function getFittingScale(size: Size, position: Coordinates, radiusKm?: number): number {
  const spanKm = getVisibleSpan(position, radiusKm).lat / convertKmToDegrees(1, position.lat).lat;
  return Math.min(size.width, size.height) / spanKm;
}

export function getDegreesPerPixel(viewport: Viewport): Coordinates {
  return convertKmToDegrees(1 / viewport.pixelsPerKm, viewport.center.lat);
}

export function projectCoordinates(viewport: Viewport, { lat, lng }: Coordinates): Point {
  const degreesPerPixel = getDegreesPerPixel(viewport);
  return {
    x: viewport.width / 2 + (lng - viewport.center.lng) / degreesPerPixel.lng,
    y: viewport.height / 2 - (lat - viewport.center.lat) / degreesPerPixel.lat,
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: Point): Coordinates {
  const degreesPerPixel = getDegreesPerPixel(viewport);
  return {
    lat: viewport.center.lat - (y - viewport.height / 2) * degreesPerPixel.lat,
    lng: viewport.center.lng + (x - viewport.width / 2) * degreesPerPixel.lng,
  };
}
