import { api } from '@/api';

/** Runs for as long as one account is signed in. */
export function SessionEffects(): null {
  api.useGetAccountQuery();
  return null;
}
