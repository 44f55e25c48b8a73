import { router } from 'expo-router';

import type { RequiredPart } from './parts';

/** Replaces the current part's route with that of `nextPart`, or else with the Profile tab. */
export function advanceChecklist(nextPart?: RequiredPart): void {
  if (nextPart) router.replace(`/profile/${nextPart}`);
  else router.dismissTo('/professional/profile');
}
