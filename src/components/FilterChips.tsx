import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';

import { Chip } from './Chip';
import { useColumn } from './useColumn';

// The width that stays in view after the selected chip, which shows the start of the next one.
const TRAILING_WIDTH = 32;

type FilterChipsProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
};

/**
 * A radio group of chips, in a horizontal scroll view that extends into the screen's gutters and
 * scrolls the selected chip into view.
 */
export function FilterChips<Value>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: FilterChipsProps<Value>): ReactElement {
  const column = useColumn();
  const scrollViewRef = useRef<ScrollView>(null);
  const [rightEdges, setRightEdges] = useState<Record<number, number>>({});
  const selectedEdge = rightEdges[options.findIndex((option) => option.value === value)];

  useEffect(() => {
    if (selectedEdge === undefined) return;
    const x = Math.max(0, selectedEdge + TRAILING_WIDTH - column.width);
    scrollViewRef.current?.scrollTo({ x });
  }, [column.width, selectedEdge]);

  function storeRightEdge(index: number, { x, width }: LayoutRectangle): void {
    setRightEdges((edges) => ({ ...edges, [index]: x + width }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row gap-2 px-4">
        {options.map((option, index) => (
          <View key={index} onLayout={(event) => storeRightEdge(index, event.nativeEvent.layout)}>
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
