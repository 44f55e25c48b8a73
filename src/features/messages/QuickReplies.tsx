import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import type { QuickReply } from '@/api';
import { Text } from '@/components';
import { usePressGuard } from '@/components/usePressGuard';

type QuickRepliesProps = { replies: QuickReply[]; onSend: (reply: QuickReply) => void };

export function QuickReplies({ replies, onSend }: QuickRepliesProps): ReactElement {
  const { t } = useTranslation('messages');
  // A sent reply leaves the row, which moves the next one under a second tap.
  const isGuarded = usePressGuard(replies.join());
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 -mt-1 grow-0"
    >
      <View className="flex-row gap-2 px-4">
        {replies.map((reply) => (
          <Pressable
            key={reply}
            role="button"
            disabled={isGuarded}
            onPress={() => onSend(reply)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <View className="min-h-9 justify-center rounded-full bg-surface-variant px-3.5">
              <Text variant="label">{t(`quickReplies.${reply}`)}</Text>
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
