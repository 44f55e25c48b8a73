import { useAccount } from '@/store';
import { TIME_ZONES } from '@/utils/time';

/** A professional's schedule is in the zone of their country. */
export function useTimeZone(): string {
  return TIME_ZONES[useAccount().country];
}
