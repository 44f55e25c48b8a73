import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useColumn } from '@/components';
import { motion } from '@/theme';

const SLIDE = { duration: motion.transitionDurationMs, easing: Easing.out(Easing.cubic) };

type StepSlideProps = { stepIndex: number; children: ReactNode };

/** Slides a later step in from the right, and an earlier one from the left. */
export function StepSlide({ stepIndex, children }: StepSlideProps): ReactElement {
  const { width } = useColumn();
  const previousStepIndex = useRef(stepIndex);
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * width }] }));

  useLayoutEffect(() => {
    const direction = Math.sign(stepIndex - previousStepIndex.current);
    previousStepIndex.current = stepIndex;
    offset.set(withSequence(withTiming(direction, { duration: 0 }), withTiming(0, SLIDE)));
  }, [offset, stepIndex]);

  return <Animated.View style={[{ gap: 12 }, style]}>{children}</Animated.View>;
}
