import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentEntry, DecisionEntry, HistoryPage, LookupEntry, ReportEntry } from '@/api';
import { Badge, Card, RowBody, Text, type Tone } from '@/components';
import { openAccount } from '@/features/moderation/navigation';
import { useReportReason } from '@/features/moderation/useReportReason';
import { useFormatters } from '@/i18n';
import { useAccount } from '@/store';

type Status = { label: string; tone: Tone };

type EntryCardProps = {
  title: string;
  details: string[];
  text?: string | null;
  status?: Status;
  onPress?: () => void;
};

function EntryCard({ title, details, text, status, onPress }: EntryCardProps): ReactElement {
  return (
    <Card onPress={onPress} className="gap-1 p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <RowBody>
          <Text variant="label">{title}</Text>
        </RowBody>
        {status && <Badge {...status} />}
      </View>
      <Text variant="caption" color="textSecondary">
        {details.join(' · ')}
      </Text>
      {text ? <Text>{text}</Text> : null}
    </Card>
  );
}

/** Formats `instant` in the zone of the moderator's country. */
function useDateTime(instant: string): string {
  const { formatInstant } = useFormatters();
  return formatInstant(instant, useAccount().country);
}

function useAppointmentStatus({ status, absentRole, cancelledBy }: AppointmentEntry): Status {
  const { t } = useTranslation('desk');
  if (absentRole === 'client' || absentRole === 'professional') {
    return { label: t(`appointment.absent.${absentRole}`), tone: 'error' };
  }
  if (status === 'cancelled' && (cancelledBy === 'client' || cancelledBy === 'professional')) {
    return { label: t(`appointment.cancelledBy.${cancelledBy}`), tone: 'neutral' };
  }
  return {
    label: t(`appointment.${status}`),
    tone: status === 'scheduled' ? 'success' : 'neutral',
  };
}

function AppointmentEntryCard({ entry }: { entry: AppointmentEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatPrice } = useFormatters();
  const start = formatInstant(entry.start, entry.country);
  return (
    <EntryCard
      title={entry.otherParty.displayName}
      details={[start, t(`services.${entry.serviceType}`), formatPrice(entry.priceCents)]}
      status={useAppointmentStatus(entry)}
      onPress={() => openAccount(entry.otherParty.id)}
    />
  );
}

function ReportEntryCard({ entry }: { entry: ReportEntry }): ReactElement {
  const { t } = useTranslation(['desk', 'moderation']);
  const time = useDateTime(entry.createdAt);
  return (
    <EntryCard
      title={t(`moderation:targets.${entry.targetType}`)}
      details={entry.isAutomatic ? [time, t('moderation:wordListMatch')] : [time]}
      text={useReportReason(entry)}
      status={{
        label: t(`report.${entry.status}`),
        tone: entry.status === 'open' ? 'warning' : 'neutral',
      }}
    />
  );
}

function ModeratorEntryCard({ entry }: { entry: DecisionEntry | LookupEntry }): ReactElement {
  const { t } = useTranslation('desk');
  const details = [useDateTime(entry.createdAt), entry.moderatorName];
  return entry.type === 'decision' ? (
    <EntryCard title={t(`decisions.${entry.kind}`)} details={details} text={entry.reason} />
  ) : (
    <EntryCard title={t(`lookups.${entry.method}`)} details={details} />
  );
}

export const HistoryCard = memo(function HistoryCard({
  entry,
}: {
  entry: HistoryPage['items'][number];
}): ReactElement {
  if (entry.type === 'appointment') return <AppointmentEntryCard entry={entry} />;
  if (entry.type === 'report') return <ReportEntryCard entry={entry} />;
  return <ModeratorEntryCard entry={entry} />;
});
