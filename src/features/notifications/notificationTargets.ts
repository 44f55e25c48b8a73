import { router } from 'expo-router';

import type { Role } from '@/api';

/** An inbox item, or the data of a push, which has no static type. */
type NotificationLink = Partial<
  Record<'kind' | 'requestId' | 'appointmentId' | 'professionalId' | 'conversationId', unknown>
>;

type NotificationTarget = { path: string; isTab?: boolean };

/** Returns null for a notification that has no related screen. */
export function getNotificationTarget(
  { kind, requestId, appointmentId, professionalId, conversationId }: NotificationLink,
  role: Role,
): NotificationTarget | null {
  if (conversationId) return { path: `/conversations/${conversationId}` };
  if (appointmentId) return { path: `/appointments/${appointmentId}` };
  if (requestId) return { path: `/${role === 'client' ? 'requests' : 'nearby'}/${requestId}` };
  if (kind === 'rebooking_reminder') return { path: `/stylists/${professionalId}/book` };
  if (professionalId) return { path: `/professionals/${professionalId}/reviews` };
  if (kind === 'queue_alert') return { path: '/moderator/queue', isTab: true };
  if (kind === 'verification_approved') return { path: '/professional/nearby', isTab: true };
  if (kind === 'verification_rejected') return { path: '/profile' };
  return null;
}

export function openNotificationTarget({ path, isTab }: NotificationTarget): void {
  // Navigating to a tab from a screen above the tabs would stack a second set of them.
  if (isTab && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
