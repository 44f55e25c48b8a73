import type { ReactElement } from 'react';

import type { ConversationDetail } from '@/api';
import { Avatar, ServiceThumbnail } from '@/components';

type ConversationImageProps = { conversation: ConversationDetail; size: number };

/** An anonymous client is shown as their request's photo or service. */
export function ConversationImage({ conversation, size }: ConversationImageProps): ReactElement {
  const { partyName, image, serviceType } = conversation;
  return partyName ? (
    <Avatar name={partyName} image={image} size={size} />
  ) : (
    <ServiceThumbnail serviceType={serviceType} photo={image ?? undefined} size={size} />
  );
}
