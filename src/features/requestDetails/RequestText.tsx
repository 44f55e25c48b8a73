import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestSummary } from '@/api';
import { Text } from '@/components';

/** The description, followed by the notes that the client added to it. */
export function RequestText({ request }: { request: RequestSummary }): ReactElement {
  const { t } = useTranslation('rebooking');
  return (
    <>
      {request.description ? <Text variant="bodyLarge">{request.description}</Text> : null}
      {request.notes.map((note, index) => (
        <View key={index} className="border-l-2 border-primary pl-2.5">
          <Text variant="captionBold" color="textSecondary">
            {t('addedNote')}
          </Text>
          <Text variant="bodyLarge">{note}</Text>
        </View>
      ))}
    </>
  );
}
