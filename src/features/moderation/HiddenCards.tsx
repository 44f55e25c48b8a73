import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type HiddenItem, type SuspendedAccount } from '@/api';
import { Avatar, Card } from '@/components';

import { CardHeading } from './CardHeading';
import { CardNote } from './CardNote';
import { ConfirmedDecisionButton } from './DecisionButtons';
import { ModeratedItem } from './ModeratedItem';
import { LiftSuspensionButton, SuspendButton } from './SuspensionButtons';

export const HiddenItemCard = memo(function HiddenItemCard({
  item,
}: {
  item: HiddenItem;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const [restoreItem] = api.useRestoreHiddenItemMutation();
  return (
    <Card testID={`hidden-${item.targetId}`}>
      <ModeratedItem item={item} time={item.hiddenAt} />
      <CardNote
        icon="eye-off-outline"
        title={t('hiddenBy', { name: item.moderatorName })}
        text={item.reason ?? t('erasedReason')}
      />
      <View className="flex-row flex-wrap gap-2">
        {item.actions.includes('restore') && (
          <ConfirmedDecisionButton
            decision="restore"
            appearance="tonal"
            name={item.author.displayName}
            onDecide={(idempotencyKey) =>
              restoreItem({ hiddenItemId: item.id, 'Idempotency-Key': idempotencyKey }).unwrap()
            }
          />
        )}
        {item.actions.includes('suspend') && <SuspendButton user={item.author} appearance="text" />}
      </View>
    </Card>
  );
});

export const SuspendedAccountCard = memo(function SuspendedAccountCard({
  account,
}: {
  account: SuspendedAccount;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const { user } = account;
  return (
    <Card testID={`suspension-${user.id}`}>
      <CardHeading
        leading={<Avatar name={user.displayName} size={44} />}
        title={user.displayName}
        subtitle={`${t(`roles.${user.role}`)} · ${account.email}`}
        time={account.suspendedAt}
        userId={user.id}
      />
      <CardNote
        icon="account-cancel-outline"
        title={t('suspendedBy', { name: account.moderatorName })}
        text={account.reason ?? t('erasedReason')}
      />
      {account.actions.includes('lift') && (
        <View className="flex-row">
          <LiftSuspensionButton user={user} appearance="tonal" />
        </View>
      )}
    </Card>
  );
});
