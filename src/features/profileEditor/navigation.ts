import { router } from 'expo-router';

import type { RequiredSection } from './sections';

/** Replaces the current section's route with that of `nextSection`, or else with the checklist. */
export function advanceChecklist(nextSection?: RequiredSection): void {
  if (nextSection) router.replace(`/profile/${nextSection}`);
  else router.dismissTo('/profile');
}
