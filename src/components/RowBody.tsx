import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from './useHasLargeText';

type RowBodyProps = { children: ReactNode; className?: string };

/** The growing child of a `flex-wrap` row. At large font scales, its next sibling wraps. */
export function RowBody({ children, className = '' }: RowBodyProps): ReactElement {
  const minWidth = useHasLargeText() ? 'min-w-[70%]' : '';
  return <View className={`flex-1 ${minWidth} ${className}`}>{children}</View>;
}
