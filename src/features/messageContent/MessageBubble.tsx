import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MessageDetail } from '@/api';
import { Badge, PhotoViewer, RemoteImage } from '@/components';
import { useLanguage } from '@/i18n';

import { getMessageText } from './messageText';
import { TextBubble } from './TextBubble';

export const PHOTO_STYLE = { width: 200, height: 200, borderRadius: 18 };

type MessageBubbleProps = { message: MessageDetail; isOwn: boolean; continuesGroup?: boolean };

/** A message's photo and text. A tap on the photo opens the viewer. */
export function MessageBubble({
  message,
  isOwn,
  continuesGroup,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('messages');
  const text = getMessageText(message, useLanguage());
  const [isViewing, setIsViewing] = useState(false);
  const { photo, isHidden } = message;
  return (
    <View
      className={`max-w-[82%] gap-0.5 ${isOwn ? 'items-end self-end' : 'items-start self-start'}`}
    >
      {isHidden && <Badge icon="eye-off-outline" label={t('hidden')} />}
      {photo && (
        <Pressable
          role="button"
          aria-label={t('photo')}
          onPress={() => setIsViewing(true)}
          className="active:opacity-70"
        >
          <RemoteImage file={photo} style={PHOTO_STYLE} />
        </Pressable>
      )}
      {text !== '' && (
        <TextBubble
          isSelectable
          text={text}
          isOwn={isOwn}
          continuesGroup={continuesGroup || photo !== null}
        />
      )}
      {photo && isViewing && (
        <PhotoViewer
          photos={[{ image: photo, caption: message.text }]}
          initialIndex={0}
          onClose={() => setIsViewing(false)}
        />
      )}
    </View>
  );
}
