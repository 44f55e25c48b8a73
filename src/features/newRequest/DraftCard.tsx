import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Icon, RowBody, Text } from '@/components';
import { useFormatters } from '@/i18n';

import type { SavedDraft } from './useSavedDrafts';

const STATUS_TONES = { draft: 'neutral', posting: 'info', unknown: 'warning' } as const;

export function DraftCard({ savedDraft }: { savedDraft: SavedDraft }): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { formatDate } = useFormatters();
  const { draft, sourceId, status } = savedDraft;
  const summary = [draft.date && formatDate(draft.date), draft.location.addressText]
    .filter(Boolean)
    .join(' · ');
  const formPath = sourceId ? `/new-request?duplicateOf=${sourceId}` : '/new-request';
  const path = draft.invitedProfessionalId ? `/stylists/${sourceId}/book` : formPath;
  return (
    <Card
      testID="draft-card"
      onPress={() => router.push(path)}
      className="flex-row flex-wrap items-center gap-3 p-3"
    >
      <View className="h-12 w-12 items-center justify-center rounded-tile bg-surface-variant">
        <Icon name="pencil-outline" color="textSecondary" />
      </View>
      <RowBody>
        <Text variant="heading">
          {draft.serviceType ? t(`common:services.${draft.serviceType}`) : t('title')}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {summary || t('draft.continue')}
        </Text>
      </RowBody>
      <Badge tone={STATUS_TONES[status]} label={t(`draft.statuses.${status}`)} />
    </Card>
  );
}
