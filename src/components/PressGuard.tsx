import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePressGuard } from './usePressGuard';

type PressGuardProps = {
  /** Changes whenever one control in `children` can take the position of another. */
  layoutKey: string;
  className?: string;
  children: ReactNode;
};

/** Ignores presses just after it mounts or `layoutKey` changes. An enclosing view still scrolls. */
export function PressGuard({ layoutKey, className, children }: PressGuardProps): ReactElement {
  const isGuarded = usePressGuard(layoutKey);
  return (
    // A flattened view would reparent its native children whenever `isGuarded` changes.
    <View collapsable={false} pointerEvents={isGuarded ? 'none' : 'auto'} className={className}>
      {children}
    </View>
  );
}
