import type { ReportTargetType } from '@/api';

/** The preset reasons for reporting or hiding each kind of item. */
export const VIOLATIONS = {
  request: ['spam', 'offensive', 'offTopic', 'personalData'],
  offer: ['spam', 'offensive', 'misleading', 'personalData'],
  portfolio: ['spam', 'offensive', 'copied', 'personalData'],
  review: ['spam', 'offensive', 'misleading', 'personalData'],
  reply: ['spam', 'offensive', 'misleading', 'personalData'],
} as const satisfies Record<ReportTargetType, readonly string[]>;
