import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Illustration,
  Text,
  useAnnouncement,
  useColumn,
  type IllustrationName,
} from '@/components';
import { SCREEN_GUTTER } from '@/theme';

type MessageScreenProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
};

/** Replaces the routes when the app cannot continue, so it uses no navigator. */
export function MessageScreen({
  illustration,
  title,
  message,
  children,
}: MessageScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { inset } = useColumn();
  useAnnouncement(title);
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1 bg-secondary"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom + SCREEN_GUTTER,
        paddingHorizontal: inset + SCREEN_GUTTER,
      }}
    >
      <StatusBar style="light" />
      <View className="grow justify-center gap-3 px-2 py-8">
        <Illustration isOnHero name={illustration} />
        <Text role="heading" variant="display" color="onSecondary" className="mt-4 text-center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSecondaryMuted" className="text-center">
          {message}
        </Text>
      </View>
      <View className="gap-2">{children}</View>
    </ScrollView>
  );
}
