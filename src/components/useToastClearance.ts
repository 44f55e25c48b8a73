import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useId, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useAppDispatch } from '@/store';
import { clearanceRemoved, clearanceSet } from '@/store/toast';

/**
 * Keeps toasts above a bar or button at the bottom of a screen, while that screen is focused.
 * Returns the view's `onLayout`. `margin` is added to its height, which must exclude the safe area.
 */
export function useToastClearance(margin = 0): (event: LayoutChangeEvent) => void {
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContext);
  const id = useId();
  const [height, setHeight] = useState<number>();

  useEffect(() => {
    if (!navigation || height === undefined) return;
    const setClearance = (): void => void dispatch(clearanceSet({ id, height: height + margin }));
    const removeClearance = (): void => void dispatch(clearanceRemoved(id));
    if (navigation.isFocused()) setClearance();
    const unsubscribeFromFocus = navigation.addListener('focus', setClearance);
    const unsubscribeFromBlur = navigation.addListener('blur', removeClearance);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromBlur();
      removeClearance();
    };
  }, [dispatch, height, id, margin, navigation]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}
