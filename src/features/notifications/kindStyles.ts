import type { NotificationKind } from '@/api';
import type { IconName, Tone } from '@/components';

type KindStyle = { icon: IconName; tone: Tone };

const KIND_STYLES: Record<NotificationKind, KindStyle> = {
  new_request: { icon: 'map-marker-radius-outline', tone: 'info' },
  invitation: { icon: 'account-heart-outline', tone: 'success' },
  publish_prompt: { icon: 'account-group-outline', tone: 'warning' },
  rebooking_reminder: { icon: 'calendar-heart', tone: 'info' },
  request_amended: { icon: 'pencil-outline', tone: 'info' },
  request_reposted: { icon: 'refresh', tone: 'info' },
  request_expired: { icon: 'timer-sand-complete', tone: 'neutral' },
  new_message: { icon: 'message-text-outline', tone: 'info' },
  new_offer: { icon: 'tag-outline', tone: 'info' },
  offer_changed: { icon: 'tag-edit-outline', tone: 'info' },
  offer_withdrawn: { icon: 'tag-off-outline', tone: 'neutral' },
  offer_declined: { icon: 'tag-remove-outline', tone: 'neutral' },
  offer_start_passed: { icon: 'clock-alert-outline', tone: 'warning' },
  appointment_booked: { icon: 'calendar-check-outline', tone: 'success' },
  appointment_rescheduled: { icon: 'calendar-clock-outline', tone: 'success' },
  reschedule_proposed: { icon: 'calendar-clock-outline', tone: 'warning' },
  reschedule_declined: { icon: 'calendar-clock-outline', tone: 'neutral' },
  reschedule_withdrawn: { icon: 'calendar-clock-outline', tone: 'neutral' },
  reschedule_expired: { icon: 'calendar-clock-outline', tone: 'neutral' },
  dispute_opened: { icon: 'scale-balance', tone: 'warning' },
  dispute_decided: { icon: 'scale-balance', tone: 'neutral' },
  appointment_cancelled: { icon: 'calendar-remove-outline', tone: 'error' },
  appointment_address_changed: { icon: 'map-marker-alert-outline', tone: 'warning' },
  appointment_reminder: { icon: 'alarm', tone: 'info' },
  review_prompt: { icon: 'star-plus-outline', tone: 'warning' },
  new_review: { icon: 'star-outline', tone: 'warning' },
  review_reply: { icon: 'reply-outline', tone: 'info' },
  verification_approved: { icon: 'check-decagram-outline', tone: 'success' },
  verification_rejected: { icon: 'alert-decagram-outline', tone: 'error' },
  item_hidden: { icon: 'eye-off-outline', tone: 'error' },
  item_restored: { icon: 'eye-outline', tone: 'success' },
  report_resolved: { icon: 'flag-outline', tone: 'neutral' },
  account_suspended: { icon: 'account-lock-outline', tone: 'error' },
  suspension_lifted: { icon: 'account-check-outline', tone: 'success' },
  queue_alert: { icon: 'inbox-outline', tone: 'warning' },
  queue_digest: { icon: 'inbox-outline', tone: 'warning' },
};

/** A newer server can send a kind that this app does not list. */
export function getKindStyle(kind: NotificationKind): KindStyle {
  return KIND_STYLES[kind] ?? { icon: 'bell-outline', tone: 'neutral' };
}
