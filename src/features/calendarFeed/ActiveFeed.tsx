import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';

import { api, useAction, useWrite } from '@/api';
import { ActionRow, Button, Card, ConfirmDialog, Divider, HeroCard, Text } from '@/components';

const CALENDAR_PROGRAMS = ['google', 'outlook'] as const;

function LinkCard({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('calendarFeed');
  // Android has no calendar app that subscribes to a `webcal:` URL.
  const canSubscribe = Platform.OS === 'ios';
  const [subscribe] = useAction(() => openURL(url.replace(/^https?:/, 'webcal:')));
  const [shareLink] = useAction(() => Share.share({ message: url }));
  return (
    <HeroCard>
      <View className="gap-1">
        <Text role="heading" variant="title" color="onSecondary">
          {t('on.title')}
        </Text>
        <Text color="onSecondaryMuted">{t('on.message')}</Text>
      </View>
      <Text selectable numberOfLines={1} variant="label" color="onSecondary">
        {url}
      </Text>
      {canSubscribe && <Button icon="calendar-plus" label={t('subscribe')} onPress={subscribe} />}
      <Button
        variant={canSubscribe ? 'onHero' : 'primary'}
        icon="share-variant-outline"
        label={t('share')}
        onPress={shareLink}
      />
    </HeroCard>
  );
}

function InstructionsCard(): ReactElement {
  const { t } = useTranslation('calendarFeed');
  return (
    <Card className="gap-3 p-4">
      <Text role="heading" variant="heading">
        {t('instructions.title')}
      </Text>
      {CALENDAR_PROGRAMS.map((program) => (
        <View key={program} accessible>
          <Text variant="label">{t(`instructions.${program}.name`)}</Text>
          <Text color="textSecondary">{t(`instructions.${program}.steps`)}</Text>
        </View>
      ))}
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t('instructions.delay')}
      </Text>
    </Card>
  );
}

export function ActiveFeed({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('calendarFeed');
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteFeed] = api.useDeleteCalendarFeedMutation();
  const revocation = useWrite({
    id: 'calendarFeed',
    label: t('revoke.action'),
    send: () => deleteFeed().unwrap(),
    onSuccess: () => setIsConfirming(false),
  });
  return (
    <>
      <LinkCard url={url} />
      <InstructionsCard />
      <ActionRow
        isDestructive
        icon="link-off"
        label={t('revoke.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('revoke.title')}
          message={t('revoke.message')}
          confirmLabel={t('revoke.confirm')}
          isLoading={revocation.isRunning}
          onConfirm={revocation.run}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
