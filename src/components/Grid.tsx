import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type GridProps = { columnCount: number; gap?: number; isSquare?: boolean; children: ReactNode };

/** Equal columns; a short last row keeps the column width. Children fill their cells with `flex-1`. */
export function Grid({
  columnCount,
  gap = 8,
  isSquare = false,
  children,
}: GridProps): ReactElement {
  return (
    <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
      {Children.map(children, (child) =>
        child ? (
          <View
            className="flex-row"
            style={{
              // Rounded down, because widths that add up to just over 100% wrap early.
              width: `${Math.floor(10_000 / columnCount) / 100}%`,
              padding: gap / 2,
              aspectRatio: isSquare ? 1 : undefined,
            }}
          >
            {child}
          </View>
        ) : null,
      )}
    </View>
  );
}
