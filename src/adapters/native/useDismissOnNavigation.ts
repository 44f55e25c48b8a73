import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

/** A system picker has its own window, which would stay above a screen that a notification opens. */
export function useDismissOnNavigation(onDismiss: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const dismissPicker = useEffectEvent(onDismiss);
  useEffect(() => {
    if (pathname !== initialPathname) dismissPicker();
  }, [initialPathname, pathname]);
}
