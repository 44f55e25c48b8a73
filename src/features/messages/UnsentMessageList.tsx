import type { ReactElement } from 'react';

import { PressGuard } from '@/components';
import type { UnsentMessage } from '@/store/unsentMessages';

import { UnsentMessageRow } from './UnsentMessageRow';

type UnsentMessageListProps = { messages: UnsentMessage[]; canRetry: boolean };

/** Removing a message moves the previous message's Remove button to the same position. */
export function UnsentMessageList({ messages, canRetry }: UnsentMessageListProps): ReactElement {
  return (
    <PressGuard layoutKey={messages.map(({ idempotencyKey }) => idempotencyKey).join()}>
      {messages.map((message) => (
        <UnsentMessageRow key={message.idempotencyKey} message={message} canRetry={canRetry} />
      ))}
    </PressGuard>
  );
}
