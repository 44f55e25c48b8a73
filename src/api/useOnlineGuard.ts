import { useIsOnline, useToast } from '@/store/hooks';

/** Returns a function that calls `action` when online, and shows `message` when offline. */
export function useOnlineGuard(): (message: string, action: () => void) => void {
  const isOnline = useIsOnline();
  const showToast = useToast();
  return (message, action) => (isOnline ? action() : showToast(message, 'offline'));
}
