import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type PendingVerification } from '@/api';
import { Avatar, Card, Icon, PhotoStrip, Text, type IconName } from '@/components';
import { DocumentTile } from '@/features/uploads/DocumentTile';
import { formatPhone } from '@/utils/phone';

import { CardHeading } from './CardHeading';
import { ConfirmedDecisionButton, ReasonedDecisionButton } from './DecisionButtons';

type VerificationProps = { verification: PendingVerification };

function DetailRow({ icon, text }: { icon: IconName; text: string | null }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} color="textSecondary" />
      <Text className="min-w-0 flex-1">{text}</Text>
    </View>
  );
}

function VerificationDecisions({ verification }: VerificationProps): ReactElement {
  const { professionalId, displayName, actions } = verification;
  const [approveVerification] = api.useApproveVerificationMutation();
  const [rejectVerification] = api.useRejectVerificationMutation();
  const [hideVerification] = api.useHideVerificationMutation();
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {actions.includes('reject') && (
        <ReasonedDecisionButton
          decision="reject"
          subjectId={professionalId}
          appearance="tonal"
          recipient={verification}
          presets={['unreadable', 'name_mismatch', 'invalid_licence']}
          onDecide={(decisionInput, idempotencyKey) =>
            rejectVerification({
              professionalId,
              decisionInput,
              'Idempotency-Key': idempotencyKey,
            }).unwrap()
          }
        />
      )}
      {actions.includes('approve') && (
        <ConfirmedDecisionButton
          decision="verify"
          appearance="primary"
          name={displayName}
          onDecide={(idempotencyKey) =>
            approveVerification({ professionalId, 'Idempotency-Key': idempotencyKey }).unwrap()
          }
        />
      )}
      {actions.includes('hide') && (
        <ReasonedDecisionButton
          decision="rejectAndSuspend"
          subjectId={professionalId}
          appearance="text"
          recipient={verification}
          presets={['forged', 'spam', 'offensive']}
          onDecide={(decisionInput, idempotencyKey) =>
            hideVerification({
              professionalId,
              decisionInput,
              'Idempotency-Key': idempotencyKey,
            }).unwrap()
          }
        />
      )}
    </View>
  );
}

export const PendingVerificationCard = memo(function PendingVerificationCard({
  verification,
}: VerificationProps): ReactElement {
  const { t } = useTranslation(['common', 'profileEditor']);
  const { displayName, areaLocality: locality, areaRadiusKm: radiusKm } = verification;
  return (
    <Card testID={`verification-${verification.email}`}>
      <CardHeading
        leading={<Avatar name={displayName} image={verification.avatar} size={44} />}
        title={displayName}
        subtitle={t(`countries.${verification.country}`)}
        time={verification.submittedAt}
        userId={verification.professionalId}
      />
      <Text color="textSecondary">{verification.bio}</Text>
      <View className="gap-1">
        <DetailRow
          icon="content-cut"
          text={verification.services.map((service) => t(`services.${service}`)).join(' · ')}
        />
        <DetailRow
          icon="map-marker-radius-outline"
          text={locality && t('profileEditor:area.summary', { locality, radiusKm })}
        />
        <DetailRow icon="storefront-outline" text={verification.premisesAddress} />
        <DetailRow icon="email-outline" text={verification.email} />
        <DetailRow
          icon="phone-outline"
          text={verification.phone && formatPhone(verification.phone)}
        />
      </View>
      <PhotoStrip photos={verification.portfolio.map(({ image }) => image)} size={48} />
      {verification.documents.map((document) => (
        <DocumentTile
          key={document.id}
          document={document}
          label={t(`profileEditor:documents.kinds.${document.kind}`)}
        />
      ))}
      <VerificationDecisions verification={verification} />
    </Card>
  );
});
