import type { ReportTargetType, Violation } from '@/api';

/** The preset reasons for reporting or hiding each kind of item. */
export const VIOLATIONS: Record<ReportTargetType, Violation[]> = {
  request: ['spam', 'offensive', 'off_topic', 'personal_data'],
  offer: ['spam', 'offensive', 'misleading', 'personal_data'],
  portfolio: ['spam', 'offensive', 'copied', 'personal_data'],
  review: ['spam', 'offensive', 'misleading', 'personal_data'],
  reply: ['spam', 'offensive', 'misleading', 'personal_data'],
  message: ['harassment', 'offensive', 'spam', 'personal_data'],
  person: ['harassment', 'offensive', 'impersonation', 'spam'],
  appointment: ['harassment', 'unsafe', 'overcharged'],
};
