import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { api, getErrorMessage, useErrorToast, type Role } from '@/api';
import {
  Button,
  Header,
  HeroCard,
  Icon,
  ListGroup,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@/components';
import { APP_VERSION } from '@/config';
import type { en } from '@/i18n/locales/en';
import { useAccount } from '@/store';

type Topic = keyof typeof en.support.help.topics;

const TOPICS: Record<Role, Topic[]> = {
  client: ['payment', 'privacy', 'noOffers', 'change', 'problem', 'notifications', 'email'],
  professional: [
    'verification',
    'noRequests',
    'earnings',
    'change',
    'problem',
    'notifications',
    'email',
  ],
  moderator: ['notifications', 'email'],
};

function Answer({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('support');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Text variant="subheading" className="flex-1">
          {t(`help.topics.${topic}.question`)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Pressable>
      {isExpanded && (
        <Text color="textSecondary" className="pb-3.5">
          {t(`help.topics.${topic}.answer`)}
        </Text>
      )}
    </View>
  );
}

function ContactCard(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const showError = useErrorToast();
  const { data, error, isFetching, refetch } = api.useGetAppSupportQuery();

  function composeEmail(address: string): void {
    const subject = encodeURIComponent(`Koupé ${APP_VERSION}`);
    openURL(`mailto:${address}?subject=${subject}`).catch(showError);
  }

  return (
    <HeroCard>
      <View className="gap-0.5">
        <Text role="heading" variant="title" color="onSecondary">
          {t('help.contactTitle')}
        </Text>
        <Text selectable variant="bodyLarge" color="onSecondaryMuted">
          {data?.contactEmail ?? (error ? getErrorMessage(error) : ' ')}
        </Text>
      </View>
      <Button
        icon={!data && error ? 'refresh' : 'email-outline'}
        label={!data && error ? t('common:retry') : t('help.contact')}
        isLoading={!data && isFetching}
        onPress={data ? () => composeEmail(data.contactEmail) : refetch}
      />
    </HeroCard>
  );
}

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('support');
  const { role } = useAccount();
  return (
    <Screen header={<Header title={t('help.title')} />}>
      <ScreenScrollView>
        <SectionHeader title={t('help.questions')} />
        <ListGroup>
          {TOPICS[role].map((topic) => (
            <Answer key={topic} topic={topic} />
          ))}
        </ListGroup>
        <ContactCard />
      </ScreenScrollView>
    </Screen>
  );
}
