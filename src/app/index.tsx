import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

export default function IndexRoute(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-secondary">
      <Text className="font-wordmark text-6xl text-on-secondary">Koupé</Text>
    </View>
  );
}
