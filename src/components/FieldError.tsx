import { use, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ErrorViewsContext } from './ScrollContent';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  const viewRef = useRef<View>(null);
  const errorViews = use(ErrorViewsContext);
  useAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} role="alert" className="flex-row items-start gap-1.5">
      <Icon isInline name="alert-circle-outline" size={16} color="error" />
      <Text variant="caption" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
