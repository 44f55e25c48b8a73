import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Country, MessageDetail } from '@/api';
import { ListRow, Sheet } from '@/components';
import { summarizeMessage } from '@/features/messageContent/messageText';
import { useOpenReportSheet } from '@/features/moderation/useOpenReportSheet';
import { useFormatters, useLanguage } from '@/i18n';

type ReportedMessagePickerProps = {
  messages: MessageDetail[];
  country: Country;
  onClose: () => void;
};

export function ReportedMessagePicker({
  messages,
  country,
  onClose,
}: ReportedMessagePickerProps): ReactElement {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const { formatInstant } = useFormatters();
  const openReportSheet = useOpenReportSheet();
  return (
    <Sheet title={t('menu.chooseMessage')} onClose={onClose}>
      <View>
        {messages.map((message) => (
          <ListRow
            key={message.id}
            icon={message.photo ? 'image-outline' : 'message-text-outline'}
            label={summarizeMessage(message, language)}
            description={formatInstant(message.createdAt, country)}
            onPress={() => {
              onClose();
              openReportSheet('message', message.id);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
