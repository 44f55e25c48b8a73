import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentKind, OwnProfile } from '@/api';
import {
  Button,
  Card,
  EmptyState,
  Hint,
  Notice,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@/components';
import { DocumentTile } from '@/features/uploads/DocumentTile';
import { goBack } from '@/utils/navigation';

import { DocumentCard } from './DocumentCard';
import { advanceChecklist } from './navigation';
import { ProfileSectionScreen } from './ProfileSectionScreen';
import { findNextSection } from './sections';
import { SubmitButton } from './SubmitButton';

const DOCUMENT_KINDS: DocumentKind[] = ['id', 'licence'];

function EditableDocuments({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const nextSection = findNextSection(profile, 'documents');
  return (
    <>
      <ScreenScrollView>
        <Text variant="bodyLarge" color="textSecondary">
          {t('documents.introduction')}
        </Text>
        {profile.country === 'NL' && (
          <Notice
            tone="warning"
            icon="eye-off-outline"
            title={t('documents.bsnTitle')}
            message={t('documents.bsnMessage')}
          />
        )}
        {DOCUMENT_KINDS.map((kind) => (
          <DocumentCard
            key={kind}
            kind={kind}
            document={profile.documents.find((document) => document.kind === kind)}
          />
        ))}
        <Hint icon="lock-outline" message={t('documents.privacy')} />
        <Hint
          icon="account-outline"
          message={t('documents.nameCheck', { name: profile.displayName })}
        />
      </ScreenScrollView>
      <ScreenFooter>
        {nextSection ? (
          <Button
            label={t('common:continue')}
            onPress={() => advanceChecklist(nextSection)}
            className="flex-1"
          />
        ) : (
          <SubmitButton profile={profile} onSubmitted={advanceChecklist} className="flex-1" />
        )}
      </ScreenFooter>
    </>
  );
}

function SubmittedDocuments({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  if (profile.documents.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="shield"
          title={t('documents.erased')}
          message={t('documents.erasedMessage')}
          action={{ label: t('common:goBack'), variant: 'secondary', onPress: goBack }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <Text variant="bodyLarge" color="textSecondary">
        {t('documents.locked')}
      </Text>
      <Card>
        {profile.documents.map((document) => (
          <DocumentTile
            key={document.id}
            document={document}
            label={t(`documents.kinds.${document.kind}`)}
          />
        ))}
      </Card>
      <Hint icon="lock-outline" message={t('documents.privacy')} />
    </ScreenScrollView>
  );
}

export function DocumentsScreen(): ReactElement {
  return (
    <ProfileSectionScreen section="documents">
      {(profile) =>
        profile.canEditDocuments ? (
          <EditableDocuments profile={profile} />
        ) : (
          <SubmittedDocuments profile={profile} />
        )
      }
    </ProfileSectionScreen>
  );
}
