import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import { applyOpacity, useColors, useIsDark } from '@/theme';

import { APPROXIMATE_PIN, getDoorSpan, getVisibleSpan } from '../mapRegion';
import type { MapProps } from '../types';

// Android always uses Google Maps. An iOS build without a key lacks its SDK and uses Apple Maps.
const provider = Constants.expoConfig?.extra?.hasIosMapsKey ? 'google' : undefined;

export function NativeMap({
  position: { lat, lng },
  radiusKm,
  showsPin,
  isApproximate = false,
  onPositionChange,
  accessibilityLabel,
}: MapProps): ReactElement {
  const colors = useColors();
  const colorScheme = useIsDark() ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  const isInteractive = onPositionChange !== undefined;
  const coordinate = { latitude: lat, longitude: lng };
  // A position that the user chose on the map is already in view, at the zoom that they chose.
  const lastChoice = useRef<{ coordinate: LatLng; radiusKm?: number }>(null);

  const showsDoor = showsPin && !isApproximate && radiusKm === undefined;
  const region = useMemo<Region>(() => {
    const span = showsDoor ? getDoorSpan({ lat, lng }) : getVisibleSpan({ lat, lng }, radiusKm);
    return { latitude: lat, longitude: lng, latitudeDelta: span.lat, longitudeDelta: span.lng };
  }, [lat, lng, radiusKm, showsDoor]);

  useEffect(() => {
    const choice = lastChoice.current;
    const isChosenOnMap =
      choice?.coordinate.latitude === region.latitude &&
      choice.coordinate.longitude === region.longitude &&
      choice.radiusKm === radiusKm;
    lastChoice.current = null;
    if (isChosenOnMap) mapRef.current?.animateCamera({ center: choice.coordinate });
    else mapRef.current?.animateToRegion(region);
  }, [region, radiusKm]);

  function reportPosition({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    const { latitude, longitude } = nativeEvent.coordinate;
    lastChoice.current = { coordinate: nativeEvent.coordinate, radiusKm };
    onPositionChange?.({ lat: latitude, lng: longitude });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
    >
      <MapView
        // Android reads `userInterfaceStyle` only when the view is created.
        key={colorScheme}
        ref={mapRef}
        testID="map"
        provider={provider}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={colorScheme}
        initialRegion={region}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={reportPosition}
        onPoiClick={reportPosition}
      >
        {radiusKm !== undefined && (
          <Circle
            testID="map-circle"
            center={coordinate}
            radius={radiusKm * 1000}
            strokeWidth={2}
            strokeColor={colors.primary}
            fillColor={applyOpacity(colors.primary, 0.15)}
          />
        )}
        {isApproximate && (
          <Circle
            testID="map-uncertainty"
            center={coordinate}
            radius={APPROXIMATE_PIN.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={colors.info}
            fillColor={applyOpacity(colors.info, 0.12)}
          />
        )}
        {showsPin && (
          <Marker
            testID="map-pin"
            coordinate={coordinate}
            pinColor={colors.primary}
            opacity={isApproximate ? APPROXIMATE_PIN.opacity : 1}
            draggable={isInteractive}
            stopPropagation
            onDragEnd={reportPosition}
          />
        )}
      </MapView>
    </View>
  );
}
