import { Image } from 'expo-image';
import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters';
import { getErrorMessage, isTransientError } from '@/api';
import { Button, Text, useAnnouncement } from '@/components';
import { PHOTO_STYLE } from '@/features/messageContent/MessageBubble';
import { getMessageText } from '@/features/messageContent/messageText';
import { TextBubble } from '@/features/messageContent/TextBubble';
import { useLanguage } from '@/i18n';
import { useAppDispatch, useAppSelector, useIsOnline } from '@/store';
import type { UnsentMessage } from '@/store/unsentMessages';
import { selectWrite } from '@/store/writes';

import { getFailureStatus, removeUnsentMessage, sendMessage } from './sending';

type UnsentMessageRowProps = { message: UnsentMessage; canRetry: boolean };
type FailureProps = UnsentMessageRowProps & { error: unknown };

function Failure({ message, canRetry, error }: FailureProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const isOnline = useIsOnline();
  const status = t(`status.${getFailureStatus(error)}`);
  useAnnouncement(status);
  return (
    <View className="items-end px-1 pt-0.5">
      <Text role="alert" variant="captionBold" color="error">
        {status}
      </Text>
      {!isTransientError(error) && (
        <Text variant="caption" color="error" className="text-right">
          {getErrorMessage(error)}
        </Text>
      )}
      <View className="-mr-2 flex-row flex-wrap justify-end gap-x-1">
        <Button
          variant="text"
          size="small"
          label={t('status.discard')}
          onPress={() => dispatch(removeUnsentMessage(message))}
        />
        {canRetry && (
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label={t('common:retry')}
            isDisabled={!isOnline}
            onPress={() => dispatch(sendMessage(message, pathname))}
          />
        )}
      </View>
    </View>
  );
}

/** A message that is being sent, or has failed. After a restart it has no write. */
export function UnsentMessageRow({ message, canRetry }: UnsentMessageRowProps): ReactElement {
  const { t } = useTranslation('messages');
  const { files } = useAdapters();
  const text = getMessageText(message, useLanguage());
  const write = useAppSelector((state) => selectWrite(state, message.idempotencyKey));
  return (
    <View className="pt-2">
      <View className="max-w-[82%] items-end gap-0.5 self-end opacity-80">
        {message.photoFileName && (
          <Image
            accessible
            accessibilityLabel={t('photo')}
            source={{ uri: files.getDraftFileUri(message.photoFileName) }}
            style={PHOTO_STYLE}
          />
        )}
        {text !== '' && <TextBubble isOwn isSelectable text={text} />}
      </View>
      {write?.status === 'running' ? (
        <Text variant="caption" color="textSecondary" className="self-end px-1 pt-0.5">
          {t('status.sending')}
        </Text>
      ) : (
        <Failure message={message} canRetry={canRetry} error={write?.error} />
      )}
    </View>
  );
}
