import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components';

import { useLegalPage } from './useLegalPage';

/** `introduction` is rendered above the links to the terms and the privacy notice. */
export function LegalLinks({ introduction }: { introduction: string }): ReactElement {
  const { t } = useTranslation('auth');
  const openLegalPage = useLegalPage();
  return (
    <View className="items-center">
      <Text variant="caption" color="textSecondary" className="text-center">
        {introduction}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {(['terms', 'privacy'] as const).map((page) => (
          <Pressable
            key={page}
            role="link"
            onPress={() => openLegalPage(page)}
            className="min-h-11 justify-center px-2 active:opacity-60"
          >
            <Text variant="caption" color="textSecondary" className="underline">
              {t(page)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
