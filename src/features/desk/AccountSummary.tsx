import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModeratedAccount } from '@/api';
import {
  ActionRow,
  Avatar,
  Badge,
  Card,
  FigureRow,
  HeroCard,
  Text,
  useHasLargeText,
} from '@/components';
import { getEmailUrl, useOpenUrl } from '@/features/appointments/externalLinks';
import { useFormatters } from '@/i18n';
import { formatPhone } from '@/utils/phone';
import { TIME_ZONES, toWallClock } from '@/utils/time';

import { AccountActions } from './AccountActions';

type AccountProps = { account: ModeratedAccount };

function StatusBadge({ account }: AccountProps): ReactElement | null {
  const { t } = useTranslation(['desk', 'moderation']);
  const { email, isSuspended, verification } = account;
  if (email === null) return <Badge label={t('account.deleted')} />;
  if (isSuspended) return <Badge tone="error" label={t('moderation:suspended')} />;
  if (verification === null) return null;
  return (
    <Badge
      tone={verification === 'verified' ? 'success' : 'warning'}
      label={t(`account.verification.${verification}`)}
    />
  );
}

/** Who the account belongs to, its record, how to reach the person, and what can be done. */
export function AccountSummary({ account }: AccountProps): ReactElement {
  const { t } = useTranslation(['desk', 'moderation', 'common']);
  const { formatMonthYear, formatNumber } = useFormatters();
  const openUrl = useOpenUrl();
  const hasLargeText = useHasLargeText();
  const { displayName, role, country, email, phone } = account;
  const counts = [
    ['appointments', account.appointmentCount],
    ['noShows', account.noShowCount],
    ['reports', account.reportCount],
  ] as const;
  const signUpMonth = formatMonthYear(toWallClock(account.createdAt, TIME_ZONES[country]).date);
  return (
    <>
      <HeroCard className="gap-4 p-4">
        <View className="flex-row items-center gap-3">
          {!hasLargeText && <Avatar name={displayName} size={56} />}
          <View className="flex-1 items-start gap-1">
            <Text role="heading" variant="title" color="onSecondary">
              {displayName}
            </Text>
            <Text variant="caption" color="onSecondaryMuted">
              {`${t(`moderation:roles.${role}`)} · ${t(`common:countries.${country}`)}\n`}
              {t('account.since', { date: signUpMonth })}
            </Text>
            <StatusBadge account={account} />
          </View>
        </View>
        <FigureRow
          isOnHero
          figures={counts.map(([name, count]) => ({
            value: formatNumber(count),
            label: t(`account.${name}`, { count }),
          }))}
        />
      </HeroCard>
      {email && (
        <Card className="py-1">
          <ActionRow
            icon="email-outline"
            label={email}
            onPress={() => openUrl(getEmailUrl(email))}
          />
          {phone && (
            <ActionRow
              icon="phone-outline"
              label={formatPhone(phone)}
              onPress={() => openUrl(`tel:${phone}`)}
            />
          )}
          <AccountActions account={account} />
        </Card>
      )}
    </>
  );
}
