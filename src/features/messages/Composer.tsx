import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { useAdapters } from '@/adapters';
import { LIMITS, type ConversationDetail, type QuickReply } from '@/api';
import { ConfirmDialog, IconButton, Text } from '@/components';
import { PhotoSourceSheet } from '@/features/uploads/PhotoSourceSheet';
import { useFormatters } from '@/i18n';
import { useAccount, useIsOnline } from '@/store';
import type { MessageContent } from '@/store/unsentMessages';
import { radii, useColors } from '@/theme';
import { countCharacters } from '@/utils/text';

import { hasContactDetails } from './contactDetails';
import { QuickReplies } from './QuickReplies';
import { isEmptyDraft, useMessageDraft } from './useMessageDraft';

const MAX_LENGTH = LIMITS.MessageInput.text.maxLength;
const COUNTER_MIN_LENGTH = 0.9 * MAX_LENGTH;

type ComposerProps = {
  conversation: ConversationDetail;
  quickReplies: QuickReply[];
  onSend: (content: MessageContent) => void;
};

/** Holds the typed text itself, so that a keystroke does not render the messages. */
export function Composer({ conversation, quickReplies, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const { formatNumber } = useFormatters();
  const { files } = useAdapters();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isAnonymous = useAccount().role === 'client' && !conversation.appointment;
  const { draft, updateDraft, takeDraft } = useMessageDraft(conversation.id);
  const [overlay, setOverlay] = useState<'photoSource' | 'contactWarning' | null>(null);
  const characterCount = countCharacters(draft.text);
  const { remainingMessageCount } = conversation;

  function openOverlay(name: typeof overlay): void {
    Keyboard.dismiss();
    setOverlay(name);
  }

  function sendDraft(): void {
    setOverlay(null);
    const content = takeDraft();
    if (content) onSend({ ...content, text: content.text.trim() || undefined });
  }

  function submitDraft(): void {
    if (isAnonymous && hasContactDetails(draft.text)) openOverlay('contactWarning');
    else sendDraft();
  }

  async function replacePhoto(uri?: string): Promise<void> {
    updateDraft({ photoFileName: uri && (await files.saveDraftFile(uri)) });
    if (draft.photoFileName) await files.deleteDraftFile(draft.photoFileName);
  }

  function getHint(): string | null {
    if (!isOnline) return t('composer.offline');
    if (remainingMessageCount === null) return null;
    return t('composer.remaining', { count: remainingMessageCount });
  }

  const hint = getHint();
  return (
    <View className="flex-1 gap-1.5">
      {isOnline && isEmptyDraft(draft) && quickReplies.length > 0 && (
        <QuickReplies replies={quickReplies} onSend={(quickReply) => onSend({ quickReply })} />
      )}
      {draft.photoFileName && (
        <View className="flex-row items-center gap-1">
          <Image
            accessible
            accessibilityLabel={t('photo')}
            source={{ uri: files.getDraftFileUri(draft.photoFileName) }}
            style={{ width: 72, height: 72, borderRadius: radii.tile }}
          />
          <IconButton
            icon="close"
            variant="plain"
            accessibilityLabel={t('composer.removePhoto')}
            onPress={replacePhoto}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="camera-outline"
          accessibilityLabel={t('common:addPhoto')}
          onPress={() => openOverlay('photoSource')}
        />
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          placeholderTextColor={colors.textSecondary}
          value={draft.text}
          onChangeText={(text) => updateDraft({ text })}
          maxFontSizeMultiplier={1.4}
          style={{ color: colors.text }}
          className="max-h-32 min-h-11 flex-1 rounded-[22px] border border-outline px-4 py-[10px] font-medium text-[15px] leading-[22px] web:[field-sizing:content]"
        />
        <IconButton
          icon="send"
          variant="primary"
          accessibilityLabel={t('composer.send')}
          isDisabled={!isOnline || isEmptyDraft(draft) || characterCount > MAX_LENGTH}
          onPress={submitDraft}
        />
      </View>
      {characterCount >= COUNTER_MIN_LENGTH && (
        <Text
          variant="caption"
          color={characterCount > MAX_LENGTH ? 'error' : 'textSecondary'}
          className="text-right"
        >
          {formatNumber(characterCount)} / {formatNumber(MAX_LENGTH)}
        </Text>
      )}
      {hint && (
        <Text variant="caption" color="textSecondary" className="text-center">
          {hint}
        </Text>
      )}
      {overlay === 'photoSource' && (
        <PhotoSourceSheet maxCount={1} onPhoto={replacePhoto} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'contactWarning' && (
        <ConfirmDialog
          title={t('contactWarning.title')}
          message={t('contactWarning.message')}
          confirmLabel={t('contactWarning.confirm')}
          dismissLabel={t('contactWarning.dismiss')}
          onConfirm={sendDraft}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </View>
  );
}
