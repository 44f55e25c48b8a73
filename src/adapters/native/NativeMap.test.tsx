import { fireEvent, render, screen } from '@testing-library/react-native';

import { ThemeProvider } from '@/theme';

import type { MapProps } from '../types';
import { NativeMap } from './NativeMap';

const mockCamera = { animateToRegion: jest.fn(), animateCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Circle: View, Marker: View };
});

const ATHENS = { lat: 37.98, lng: 23.73 };
const PIRAEUS = { lat: 37.94, lng: 23.65 };
const piraeusEvent = { nativeEvent: { coordinate: { latitude: 37.94, longitude: 23.65 } } };

function createMap(props: Partial<MapProps> = {}) {
  return <NativeMap position={ATHENS} showsPin accessibilityLabel="Map" {...props} />;
}

test.each([
  ['map', 'press'],
  ['map-pin', 'dragEnd'],
])('%s reports the position of a %s event', (testId, eventName) => {
  const onPositionChange = jest.fn();
  render(createMap({ onPositionChange }));

  fireEvent(screen.getByTestId(testId), eventName, piraeusEvent);

  expect(onPositionChange).toHaveBeenCalledWith(PIRAEUS);
});

test('moves to a position that was set from outside', () => {
  render(createMap());

  screen.rerender(createMap({ position: PIRAEUS }));

  expect(mockCamera.animateToRegion).toHaveBeenLastCalledWith(
    expect.objectContaining(piraeusEvent.nativeEvent.coordinate),
  );
});

test("keeps the user's zoom after a tap", () => {
  const onPositionChange = jest.fn();
  render(createMap({ onPositionChange }));

  fireEvent.press(screen.getByTestId('map'), piraeusEvent);
  screen.rerender(createMap({ position: PIRAEUS, onPositionChange }));

  expect(mockCamera.animateCamera).toHaveBeenCalledWith({
    center: piraeusEvent.nativeEvent.coordinate,
  });
});

test('shows an approximate area as a circle without a pin', () => {
  render(createMap({ showsPin: false, radiusKm: 2 }));

  expect(screen.getByTestId('map-circle')).toHaveProp('radius', 2000);
  expect(screen.queryByTestId('map-pin')).toBeNull();
});

test('draws a ring around an approximate pin', () => {
  render(createMap({ isApproximate: true }));

  expect(screen.getByTestId('map-uncertainty')).toBeOnTheScreen();
});

test('follows dark mode', () => {
  render(<ThemeProvider appearance="dark">{createMap()}</ThemeProvider>);

  expect(screen.getByTestId('map')).toHaveProp('userInterfaceStyle', 'dark');
});
