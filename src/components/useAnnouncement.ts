import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `message` to screen readers, which `role="alert"` alone does not on a phone. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
