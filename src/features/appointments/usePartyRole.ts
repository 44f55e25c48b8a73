import { useAccount } from '@/store';

type PartyRole = 'client' | 'professional';

/** The account's side of its appointments. A moderator has none, so never reaches these screens. */
export function usePartyRole(): PartyRole {
  return useAccount().role === 'client' ? 'client' : 'professional';
}
