import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { applyOpacity, darkColors, fontFamilies, radii } from '@/theme';

import { openNotification, setVisibleNotification, useVisibleNotification } from './notifications';

const VISIBLE_DURATION_MS = 6000;

/** Simulates the system's notification banner, so it does not use the app's theme. */
export function NotificationBanner(): ReactElement | null {
  const notification = useVisibleNotification();

  useEffect(() => {
    if (notification === null) return;
    const timer = setTimeout(() => setVisibleNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (notification === null) return null;

  return (
    // A portal that mounts last renders above open sheets, like the system's banner.
    <Portal key={notification.id}>
      <Pressable
        role="button"
        testID="notification-banner"
        style={styles.banner}
        onPress={() => openNotification(notification)}
      >
        <View style={styles.icon} aria-hidden>
          <MaterialCommunityIcons name="content-cut" size={22} color={darkColors.onPrimary} />
        </View>
        <View style={styles.content}>
          <Text style={styles.title} numberOfLines={1}>
            {notification.title}
          </Text>
          <Text style={styles.body} numberOfLines={2}>
            {notification.body}
          </Text>
        </View>
      </Pressable>
    </Portal>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: radii.sheet,
    backgroundColor: darkColors.surfaceVariant,
    boxShadow: `0 6px 20px ${applyOpacity(darkColors.scrim, 0.3)}`,
  },
  icon: { padding: 9, borderRadius: radii.tile, backgroundColor: darkColors.primary },
  content: { flex: 1, gap: 2 },
  title: { fontFamily: fontFamilies.bold, fontSize: 15, color: darkColors.text },
  body: { fontFamily: fontFamilies.medium, fontSize: 14, color: darkColors.text },
});
