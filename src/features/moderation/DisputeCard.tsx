import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OpenDispute } from '@/api';
import { Badge, Button, Card, CardButton, Divider, Icon, Text, useOpenSheet } from '@/components';
import { useFormatters } from '@/i18n';

import { CardHeading, HeadingIcon } from './CardHeading';
import { DisputeConversationSheet } from './DisputeConversationSheet';
import { DisputeDecisionSheet } from './DisputeDecisionSheet';
import { openAccount } from './navigation';

type StatementProps = { dispute: OpenDispute; role: 'client' | 'professional' };

function Statement({ dispute, role }: StatementProps): ReactElement {
  const { t } = useTranslation(['disputes', 'appointments']);
  const { formatInstant } = useFormatters();
  const { id, displayName, noShowCount } = dispute[role];
  const { cancellationReasonCode: reasonCode, country } = dispute;
  const isDisputer = dispute.openedBy === role;
  const text = isDisputer ? dispute.text : dispute.cancellationReason;
  const summary = isDisputer
    ? t('queue.disputed', { time: formatInstant(dispute.createdAt, country) })
    : t('queue.cancelled', { time: formatInstant(dispute.cancelledAt, country) });

  function getReasonText(): string {
    if (reasonCode === null) return t('appointments:noReason');
    if (reasonCode === 'no_show' || reasonCode === 'could_not_attend' || reasonCode === 'agreed') {
      return t(`answers.${role}.${reasonCode}`);
    }
    return t(`appointments:reasons.${reasonCode}`);
  }

  return (
    <View className="gap-1">
      <CardButton onPress={() => openAccount(id)} className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">
            {displayName} · {t(`appointments:parties.${role}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </CardButton>
      {noShowCount > 0 && (
        <View className="items-start">
          <Badge tone="warning" label={t('queue.noShowCount', { count: noShowCount })} />
        </View>
      )}
      {!isDisputer && <Text color="textSecondary">{getReasonText()}</Text>}
      {text && <Text variant="bodyLarge">{t('appointments:quote', { text })}</Text>}
    </View>
  );
}

export const DisputeCard = memo(function DisputeCard({
  dispute,
}: {
  dispute: OpenDispute;
}): ReactElement {
  const { t } = useTranslation(['disputes', 'common']);
  const { formatInstant, formatPrice } = useFormatters();
  const openSheet = useOpenSheet();
  const isOpenedByClient = dispute.openedBy === 'client';
  const terms = [
    t(`common:services.${dispute.serviceType}`),
    formatPrice(dispute.priceCents),
    t(`queue.places.${dispute.placeType}`),
  ];
  return (
    <Card testID={`dispute-${dispute.appointmentId}`}>
      <CardHeading
        leading={<HeadingIcon name="scale-balance" />}
        title={formatInstant(dispute.start, dispute.country)}
        subtitle={terms.join(' · ')}
        time={dispute.createdAt}
      />
      <Divider />
      <Statement dispute={dispute} role={isOpenedByClient ? 'professional' : 'client'} />
      <Divider />
      <Statement dispute={dispute} role={isOpenedByClient ? 'client' : 'professional'} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="text"
          size="small"
          icon="message-text-outline"
          label={t('queue.conversation')}
          className="grow"
          onPress={() =>
            openSheet((onClose) => <DisputeConversationSheet dispute={dispute} onClose={onClose} />)
          }
        />
        <Button
          variant="tonal"
          size="small"
          label={t('queue.decide')}
          className="grow"
          onPress={() =>
            openSheet((onClose) => (
              <DisputeDecisionSheet disputeId={dispute.id} onClose={onClose} />
            ))
          }
        />
      </View>
    </Card>
  );
});
