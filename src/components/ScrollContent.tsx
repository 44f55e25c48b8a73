import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppSelector } from '@/store';

// Shows the field above its error, and keeps the error above the keyboard of a small phone.
const ERROR_TOP_OFFSET = 160;

/** The views of the `FieldError`s that are shown in the enclosing `ScrollContent`. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

type ScrollContentProps = ViewProps & {
  scrollViewRef: RefObject<{ scrollTo: (offset: { y: number }) => void } | null>;
};

/** The content of a scroll view, which scrolls to its first field error after a failed submit. */
export function ScrollContent({ scrollViewRef, ...viewProps }: ScrollContentProps): ReactElement {
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());
  const failedSubmitCount = useAppSelector((state) => state.failedSubmitCount);
  const [initialCount] = useState(failedSubmitCount);

  const scrollToFirstError = useEffectEvent(async () => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    const tops = await Promise.all([...errorViews].map((view) => measureTop(view, content)));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_TOP_OFFSET) });
  });

  useEffect(() => {
    if (failedSubmitCount === initialCount) return;
    // The form renders its errors after the count has changed.
    const frameId = requestAnimationFrame(() => void scrollToFirstError());
    return () => cancelAnimationFrame(frameId);
  }, [failedSubmitCount, initialCount]);

  return (
    <ErrorViewsContext value={errorViews}>
      <View ref={contentRef} {...viewProps} />
    </ErrorViewsContext>
  );
}
