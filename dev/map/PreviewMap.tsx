import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useState, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';

import type { MapProps } from '@/adapters';
import { useColors } from '@/theme';

import { MapCanvas } from './MapCanvas';
import { getFittingScale, type Size } from './projection';

const MIN_ZOOM_LEVEL = -7;
const MAX_ZOOM_LEVEL = 4;

const ZOOM_BUTTONS = [
  { icon: 'plus', label: 'Zoom in', step: 1 },
  { icon: 'minus', label: 'Zoom out', step: -1 },
] as const;

export function PreviewMap(props: MapProps): ReactElement {
  const colors = useColors();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [zoomLevel, setZoomLevel] = useState(0);

  function changeZoomLevel(step: number): void {
    setZoomLevel(Math.min(MAX_ZOOM_LEVEL, Math.max(MIN_ZOOM_LEVEL, zoomLevel + step)));
  }

  return (
    <View
      className="absolute inset-0 overflow-hidden bg-surface-variant"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && size.height > 0 && (
        <MapCanvas
          {...props}
          {...size}
          pixelsPerKm={getFittingScale(size, props.position, props.radiusKm) * 2 ** zoomLevel}
        />
      )}
      <Text className="pointer-events-none absolute bottom-0 left-0 rounded-tr bg-surface px-2.5 font-medium text-[9px] text-text-secondary">
        © OpenStreetMap, GeoNames
      </Text>
      {props.onPositionChange && (
        <View className="absolute right-2 top-2 rounded-tile border border-outline bg-surface">
          {ZOOM_BUTTONS.map(({ icon, label, step }) => (
            <Pressable
              key={icon}
              role="button"
              aria-label={label}
              className="h-11 w-11 items-center justify-center active:opacity-60"
              onPress={() => changeZoomLevel(step)}
            >
              <MaterialCommunityIcons name={icon} size={20} color={colors.text} />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
