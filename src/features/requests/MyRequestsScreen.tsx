import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { api, usePagedItems, type RequestFilter } from '@/api';
import {
  CompactText,
  EmptyState,
  FilterChips,
  Icon,
  Logo,
  PagedList,
  Screen,
  TabHeader,
  Text,
} from '@/components';
import { DraftCard } from '@/features/newRequest/DraftCard';
import { useSavedDrafts } from '@/features/newRequest/useSavedDrafts';
import { InboxButton } from '@/features/notifications/InboxButton';
import { useAccount } from '@/store';
import { applyOpacity, useColors } from '@/theme';
import { useNow } from '@/utils/useNow';

import { getDayPeriod } from './dayPeriod';
import { RequestCard } from './RequestCard';
import { useOpenRequestForm } from './useOpenRequestForm';

const FILTERS = [undefined, 'open', 'booked', 'closed'] as const;
const FLOATING_BUTTON_SPACE = 56;

function GreetingHeader(): ReactElement {
  const { t } = useTranslation('requests');
  const [name] = useAccount().displayName.split(' ');
  const period = getDayPeriod(useNow().getHours());
  return (
    <TabHeader
      leading={<Logo />}
      title={t('title')}
      subtitle={t(`greetings.${period}`, { name })}
      action={<InboxButton />}
    />
  );
}

function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-6 right-4 min-h-[50px] max-w-[90%] flex-row items-center gap-2 rounded-full bg-primary px-5 py-2 active:opacity-80"
      style={{ boxShadow: `0 3px 10px ${applyOpacity(colors.scrim, 0.2)}` }}
    >
      <Icon name="plus" color="onPrimary" />
      <CompactText>
        <Text variant="button" color="onPrimary" className="shrink">
          {label}
        </Text>
      </CompactText>
    </Pressable>
  );
}

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation('requests');
  const [status, setStatus] = useState<RequestFilter>();
  const query = api.useListRequestPagesInfiniteQuery({ status });
  const requests = usePagedItems(query);
  const savedDrafts = useSavedDrafts();
  const openRequestForm = useOpenRequestForm();
  const isEmpty = query.currentData !== undefined && requests.length === 0;
  const postAction = { label: t('post'), onPress: () => openRequestForm() };

  const listHeader = (
    <View className="gap-2.5">
      {(!isEmpty || status) && (
        <FilterChips
          accessibilityLabel={t('filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value ?? 'all'}`) }))}
          value={status}
          onChange={setStatus}
        />
      )}
      {!status &&
        savedDrafts.map((savedDraft) => <DraftCard key={savedDraft.key} savedDraft={savedDraft} />)}
    </View>
  );

  return (
    <Screen header={<GreetingHeader />} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        items={requests}
        renderItem={(request) => <RequestCard request={request} />}
        header={listHeader}
        bottomSpace={isEmpty ? 0 : FLOATING_BUTTON_SPACE}
        emptyState={
          <EmptyState
            illustration="barberPole"
            title={t(`emptyTitles.${status ?? 'all'}`)}
            message={t('emptyMessage')}
            action={{ ...postAction, icon: 'plus' }}
          />
        }
      />
      {!isEmpty && <FloatingButton {...postAction} />}
    </Screen>
  );
}
