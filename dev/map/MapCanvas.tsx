import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useEffect, useMemo, useRef, useState, type MouseEvent, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { MapProps } from '@/adapters';
import { APPROXIMATE_PIN } from '@/adapters/mapRegion';
import { useLanguage } from '@/i18n';
import { useColors, useIsDark } from '@/theme';

import { DARK_PALETTE, drawMap, LIGHT_PALETTE } from './drawMap';
import { projectCoordinates, unprojectPoint, type Point, type Size } from './projection';

const PIN_SIZE = 44;

type MapCanvasProps = MapProps & Size & { pixelsPerKm: number };

export function MapCanvas({
  position: { lat, lng },
  radiusKm,
  showsPin,
  isApproximate,
  onPositionChange,
  accessibilityLabel,
  width,
  height,
  pixelsPerKm,
}: MapCanvasProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const language = useLanguage();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [drag, setDrag] = useState<{ start: Point; offset: Point } | null>(null);

  const viewport = useMemo(
    () => ({ center: { lat, lng }, width, height, pixelsPerKm }),
    [lat, lng, width, height, pixelsPerKm],
  );

  useEffect(() => {
    if (canvasRef.current) {
      drawMap(canvasRef.current, viewport, isDark ? DARK_PALETTE : LIGHT_PALETTE, language);
    }
  }, [viewport, isDark, language]);

  const center = projectCoordinates(viewport, viewport.center);
  const pin = { x: center.x + (drag?.offset.x ?? 0), y: center.y + (drag?.offset.y ?? 0) };

  function getCircleStyle(circleRadiusKm: number): ViewStyle {
    const radius = circleRadiusKm * pixelsPerKm;
    return { left: pin.x - radius, top: pin.y - radius, width: radius * 2, height: radius * 2 };
  }

  function handleMapClick({ nativeEvent }: MouseEvent): void {
    onPositionChange?.(
      unprojectPoint(viewport, { x: nativeEvent.offsetX, y: nativeEvent.offsetY }),
    );
  }

  function handlePinMove({ clientX, clientY }: MouseEvent): void {
    if (drag) {
      setDrag({ ...drag, offset: { x: clientX - drag.start.x, y: clientY - drag.start.y } });
    }
  }

  function handlePinRelease(): void {
    setDrag(null);
    onPositionChange?.(unprojectPoint(viewport, pin));
  }

  return (
    <>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        data-testid="map"
        style={{ width, height, pointerEvents: onPositionChange ? 'auto' : 'none' }}
        onClick={handleMapClick}
      />
      {radiusKm !== undefined && (
        <View
          className="pointer-events-none absolute rounded-full border-2 border-primary bg-primary/15"
          style={getCircleStyle(radiusKm)}
        />
      )}
      {isApproximate && (
        <View
          className="pointer-events-none absolute rounded-full border-2 border-info bg-info/10"
          style={getCircleStyle(APPROXIMATE_PIN.radiusKm)}
        />
      )}
      {showsPin && (
        <div
          aria-hidden
          data-testid="map-pin"
          style={{
            position: 'absolute',
            display: 'flex',
            left: pin.x - PIN_SIZE / 2,
            top: pin.y - PIN_SIZE * 0.92,
            opacity: isApproximate ? APPROXIMATE_PIN.opacity : 1,
            cursor: drag ? 'grabbing' : 'grab',
            pointerEvents: onPositionChange ? 'auto' : 'none',
            touchAction: 'none',
          }}
          onPointerDown={({ currentTarget, pointerId, clientX, clientY }) => {
            currentTarget.setPointerCapture(pointerId);
            setDrag({ start: { x: clientX, y: clientY }, offset: { x: 0, y: 0 } });
          }}
          onPointerMove={handlePinMove}
          onPointerUp={handlePinRelease}
          onPointerCancel={() => setDrag(null)}
        >
          <MaterialCommunityIcons
            name="map-marker"
            size={PIN_SIZE}
            color={isDark ? colors.primary : colors.secondary}
          />
        </div>
      )}
    </>
  );
}
