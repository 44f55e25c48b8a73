import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components';

/** Replaces the routes after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 bg-background px-4">
      <ErrorState error={error} onRetry={retry} />
    </View>
  );
}
