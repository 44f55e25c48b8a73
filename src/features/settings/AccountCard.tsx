import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, HeroCard, PersonName, Text, useHasLargeText } from '@/components';
import { useAccount } from '@/store';
import { formatPhone } from '@/utils/phone';

/** Large text omits the avatar, so that a long surname fits on one line. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, phone, country } = useAccount();
  const hasLargeText = useHasLargeText();
  const details = [phone && formatPhone(phone), t(`countries.${country}`)];
  return (
    <HeroCard className="flex-row items-center gap-3 p-4">
      {!hasLargeText && <Avatar name={displayName} size={48} />}
      <View className="flex-1">
        <PersonName name={displayName} variant="heading" color="onSecondary" />
        <Text color="onSecondaryMuted">{details.filter(Boolean).join(' · ')}</Text>
      </View>
    </HeroCard>
  );
}
