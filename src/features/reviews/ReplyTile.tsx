import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Reply } from '@/api';
import { Text } from '@/components';

export function ReplyTile({ reply, isOwn }: { reply: Reply; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <View className="mt-1 gap-0.5 border-l-2 border-outline pl-3">
      <Text variant="captionBold">{t(isOwn ? 'reply.label' : 'reply.fromProfessional')}</Text>
      <Text color="textSecondary">{reply.text}</Text>
    </View>
  );
}
