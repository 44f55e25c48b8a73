import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import type { Text as NativeText } from 'react-native';

import { useAdapters } from '@/adapters';

import { Text } from './Text';

// Outlasts the opening animation: a screen reader ignores a view that is still off screen.
const FOCUS_DELAY_MS = 500;

/** The heading of a sheet or dialog. It takes the screen reader's focus, also when it changes. */
export function OverlayTitle(props: ComponentProps<typeof Text>): ReactElement {
  const { moveScreenReaderFocus } = useAdapters();
  const ref = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => ref.current && moveScreenReaderFocus(ref.current),
      FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [moveScreenReaderFocus, props.children]);

  return <Text ref={ref} role="heading" {...props} />;
}
