import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reply } from '@/api';
import { Text } from '@/components';

export function ReplyTile({ reply, isOwn }: { reply: Reply; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View className="gap-0.5 rounded-tile bg-surface-variant p-2.5">
      <Text variant="captionBold">{t(isOwn ? 'reply.label' : 'reply.fromProfessional')}</Text>
      <Text color="textSecondary">{reply.text}</Text>
    </View>
  );
}
