import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Header,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  Text,
} from '@/components';
import { useLegalPage } from '@/features/auth/useLegalPage';
import { useShareRemoteFile } from '@/features/uploads/useShareRemoteFile';

const LEGAL_PAGES = [
  { page: 'privacy', icon: 'shield-lock-outline' },
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'contact', icon: 'email-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const openLegalPage = useLegalPage();
  const [downloadData, isDownloading] = useShareRemoteFile({
    path: '/v1/me/export',
    fileName: 'koupe-data.zip',
    mimeType: 'application/zip',
  });

  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScreenScrollView>
        <HeroCard className="gap-2 p-4">
          <Text role="heading" variant="title" color="onSecondary">
            {t('privacy.exportTitle')}
          </Text>
          <Text color="onSecondaryMuted">{t('privacy.exportMessage')}</Text>
          <Button
            icon="download-outline"
            label={t('privacy.export')}
            isLoading={isDownloading}
            onPress={downloadData}
            className="mt-1"
          />
        </HeroCard>
        <ListGroup>
          {LEGAL_PAGES.map(({ page, icon }) => (
            <ListRow
              key={page}
              icon={icon}
              label={t(`privacy.pages.${page}`)}
              trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
              onPress={() => openLegalPage(page)}
            />
          ))}
          <ListRow
            icon="heart-outline"
            label={t('credits.title')}
            onPress={() => router.push('/account/credits')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
