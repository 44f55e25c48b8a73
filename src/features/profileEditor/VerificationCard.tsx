import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnProfile } from '@/api';
import { Card, Divider, Icon, Notice, Text, TONE_STYLES, useHasLargeText } from '@/components';
import { AreaDemandSummary } from '@/features/results/AreaDemandSummary';

import { listMissingSections, REQUIRED_SECTIONS } from './sections';
import { ProgressBar } from './ProgressBar';

const STAGE_STYLES = {
  unsubmitted: { icon: 'shield-account-outline', tone: 'info' },
  ready: { icon: 'shield-check-outline', tone: 'success' },
  pending: { icon: 'timer-sand', tone: 'warning' },
  rejected: { icon: 'shield-alert-outline', tone: 'error' },
} as const;

type VerificationCardProps = { profile: OwnProfile; children: ReactNode };

/** Shows the verification status of an unverified professional. `children` is the next step's button. */
export function VerificationCard({
  profile,
  children,
}: VerificationCardProps): ReactElement | null {
  const { t } = useTranslation('profileEditor');
  const hasLargeText = useHasLargeText();
  if (profile.verification === 'verified') return null;

  const isReady = profile.verification === 'unsubmitted' && profile.canSubmit;
  const stage = isReady ? 'ready' : profile.verification;
  const { icon, tone } = STAGE_STYLES[stage];
  const { areaLat: lat, areaLng: lng, areaRadiusKm: radiusKm } = profile;
  const total = REQUIRED_SECTIONS.length;
  const doneCount = total - listMissingSections(profile).length;
  return (
    <Card className="gap-3 p-4">
      <View className={hasLargeText ? 'gap-3' : 'flex-row gap-3'}>
        <View
          className={`h-11 w-11 items-center justify-center rounded-xl ${TONE_STYLES[tone].background}`}
        >
          <Icon name={icon} size={24} color={TONE_STYLES[tone].color} />
        </View>
        <View className="shrink gap-0.5">
          <Text role="heading" variant="subheading">
            {t(`verification.${stage}.title`)}
          </Text>
          <Text color="textSecondary">{t(`verification.${stage}.message`)}</Text>
        </View>
      </View>
      {profile.rejectionReason && (
        <Notice
          tone="error"
          icon="message-alert-outline"
          title={t('verification.reason')}
          message={profile.rejectionReason}
        />
      )}
      {profile.verification === 'unsubmitted' && (
        <ProgressBar
          value={doneCount}
          total={total}
          label={t('verification.progress', { doneCount, total })}
        />
      )}
      {stage === 'pending' && lat !== null && lng !== null && radiusKm !== null && (
        <>
          <Divider />
          <AreaDemandSummary lat={lat} lng={lng} radiusKm={radiusKm} />
        </>
      )}
      {children}
    </Card>
  );
}
