import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MessageHistory } from '@/api/messageHistory';
import { IconButton } from '@/components';
import { useAccount } from '@/store';
import type { UnsentMessage } from '@/store/unsentMessages';
import { SCREEN_GUTTER } from '@/theme';
import { TIME_ZONES, toWallClock } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { HistoryStart } from './HistoryStart';
import { buildMessageRows, type MessageRowModel } from './messageRows';
import { MessageRow } from './MessageRow';
import { UnsentMessageList } from './UnsentMessageList';
import { useOlderMessages } from './useOlderMessages';

// Further than this from the newest message, an arriving one does not move the list.
const LATEST_RANGE_PX = 200;

type MessageListProps = { history: MessageHistory; unsentMessages: UnsentMessage[] };

/** Inverted, so its header is at the bottom and its end is the oldest message. */
export function MessageList({ history, unsentMessages }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  const { role } = useAccount();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const listRef = useRef<FlatList<MessageRowModel>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);
  const older = useOlderMessages(history);
  const rows = useMemo(() => buildMessageRows(history, role), [history, role]);
  const { country, closedReason } = history.conversation;
  const today = toWallClock(useNow(), TIME_ZONES[country]).date;

  // The keyboard's inset makes the lowest offset negative on iOS. The scroll view clamps the value.
  const scrollToLatest = useCallback(
    () => listRef.current?.scrollToOffset({ offset: -windowHeight }),
    [windowHeight],
  );
  const newestUnsentKey = unsentMessages.at(-1)?.idempotencyKey;
  useEffect(() => {
    if (newestUnsentKey) scrollToLatest();
  }, [newestUnsentKey, scrollToLatest]);

  const renderScrollView = useCallback(
    (props: ScrollViewProps) => <KeyboardChatScrollView {...props} inverted offset={bottomInset} />,
    [bottomInset],
  );

  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={rows}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageRow {...item} country={country} today={today} />}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={
          <UnsentMessageList messages={unsentMessages} canRetry={!closedReason} />
        }
        ListFooterComponent={<HistoryStart conversation={history.conversation} older={older} />}
        onEndReached={older.status === 'available' ? older.loadOlder : undefined}
        onScroll={({ nativeEvent }) => setIsAtLatest(nativeEvent.contentOffset.y < LATEST_RANGE_PX)}
        maintainVisibleContentPosition={isAtLatest ? undefined : { minIndexForVisible: 0 }}
        initialNumToRender={15}
        windowSize={9}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentInsetAdjustmentBehavior="never"
        automaticallyAdjustContentInsets={false}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingVertical: 10 }}
      />
      {!isAtLatest && (
        <View className="absolute bottom-3 right-4 rounded-full border border-outline">
          <IconButton
            icon="chevron-down"
            variant="overlay"
            accessibilityLabel={t('history.latest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}
