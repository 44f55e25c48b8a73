import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfessionalRequest } from '@/api';
import { Badge } from '@/components';

export function InvitationBadges({
  request,
}: {
  request: ProfessionalRequest;
}): ReactElement | null {
  const { t } = useTranslation('rebooking');
  const { isDirect, returningClientName: name } = request;
  if (!isDirect && !name) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isDirect && <Badge tone="info" icon="lock-outline" label={t('onlyForYou')} />}
      {name && <Badge tone="success" icon="heart" label={t('returningClient', { name })} />}
    </View>
  );
}
