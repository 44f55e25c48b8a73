import { useAccount } from '@/store';

export type PartyRole = 'client' | 'professional';

/** Returns the account's role, narrowed: the route guards exclude moderators from these screens. */
export function usePartyRole(): PartyRole {
  return useAccount().role === 'client' ? 'client' : 'professional';
}
