import { router } from 'expo-router';

import type { ReceivedOffer } from '@/api';

/** Opens the profile of the offer's professional, with the offer in its footer. */
export function openProfile({ requestId, professionalId }: ReceivedOffer): void {
  router.push(`/professionals/${professionalId}?requestId=${requestId}`);
}
