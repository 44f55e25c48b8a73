import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components';

export function RequestChangeNotice({ onReview }: { onReview: () => void }): ReactElement {
  const { t } = useTranslation('offers');
  return (
    <View className="px-4 pt-3">
      <Notice isAlert tone="warning" icon="pencil-outline" message={t('form.requestChanged')}>
        <Button variant="secondary" size="small" label={t('form.showChanges')} onPress={onReview} />
      </Notice>
    </View>
  );
}
