import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, usePagedItems, type OpenDispute } from '@/api';
import { Button, ErrorState, Sheet, Skeleton, SkeletonBlock, Text } from '@/components';
import { MessageTranscript } from '@/features/messageContent/MessageTranscript';

type DisputeConversationSheetProps = { dispute: OpenDispute; onClose: () => void };

export function DisputeConversationSheet({
  dispute,
  onClose,
}: DisputeConversationSheetProps): ReactElement {
  const { t } = useTranslation('disputes');
  const query = api.useListDisputeMessagePagesInfiniteQuery({ disputeId: dispute.id });
  const messages = usePagedItems(query);

  function renderContent(): ReactElement {
    if (query.error && !query.isFetching)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (!query.currentData) {
      return (
        <Skeleton>
          <SkeletonBlock className="h-12 w-2/3" />
          <SkeletonBlock className="h-12 w-2/3 self-end" />
          <SkeletonBlock className="h-12 w-1/2" />
        </Skeleton>
      );
    }
    if (messages.length === 0) return <Text color="textSecondary">{t('queue.noMessages')}</Text>;
    return <MessageTranscript messages={messages} country={dispute.country} />;
  }

  return (
    <Sheet title={t('queue.conversation')} onClose={onClose}>
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label={t('queue.earlierMessages')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {renderContent()}
    </Sheet>
  );
}
