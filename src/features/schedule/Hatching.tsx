import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/theme';

// Measured along one side of the square gradient, whose diagonal runs at 45°.
const STRIPE_WIDTH = 5;

/** Fills its parent with diagonal stripes. The parent must clip its overflow. */
export function Hatching(): ReactElement {
  const { surface, surfaceVariant } = useColors();
  const [size, setSize] = useState(0);
  const stripeCount = Math.ceil(size / STRIPE_WIDTH);
  // Two stops per stripe, at its start and its end, make the edges sharp.
  const stops = Array.from({ length: stripeCount }, (_, index) => index).flatMap((index) => {
    const color = index % 2 === 0 ? surface : surfaceVariant;
    return [index, index + 1].map((edge) => ({ color, location: edge / stripeCount }));
  });
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.max(layout.width, layout.height))}
    >
      <LinearGradient
        colors={[surface, surface, ...stops.map(({ color }) => color)]}
        locations={[0, 0, ...stops.map(({ location }) => location)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
