const COARSE_STEP_KM = 5;
const MAX_FINE_RADIUS_KM = 10;

/** Steps by 1 km up to 10 km, and to the next multiple of 5 km above that. */
export function increaseRadius(radiusKm: number): number {
  if (radiusKm < MAX_FINE_RADIUS_KM) return radiusKm + 1;
  return (Math.floor(radiusKm / COARSE_STEP_KM) + 1) * COARSE_STEP_KM;
}

export function decreaseRadius(radiusKm: number): number {
  if (radiusKm <= MAX_FINE_RADIUS_KM) return radiusKm - 1;
  return (Math.ceil(radiusKm / COARSE_STEP_KM) - 1) * COARSE_STEP_KM;
}
