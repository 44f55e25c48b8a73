import type { CancellationReason } from '@/api';

export const PRE_START_REASONS = ['plans_changed', 'illness'] as const;
/** `no_show` means that the other party was absent. */
export const POST_START_REASONS = ['no_show', 'could_not_attend', 'agreed'] as const;

export type PostStartReason = (typeof POST_START_REASONS)[number];

export function isPostStartReason(code: CancellationReason | null): code is PostStartReason {
  return POST_START_REASONS.some((postStartCode) => postStartCode === code);
}
