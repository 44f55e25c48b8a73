import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { useAction, useFileAccess, useOnlineGuard } from '@/api';
import {
  Button,
  Card,
  Header,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@/components';
import { useLegalPage } from '@/features/auth/useLegalPage';

const LEGAL_PAGES = [
  { page: 'privacy', icon: 'shield-lock-outline' },
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'contact', icon: 'email-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'errors']);
  const { files } = useAdapters();
  const { apiUrl, headers } = useFileAccess();
  const openLegalPage = useLegalPage();
  const guardOnline = useOnlineGuard();

  const [downloadData, isDownloading] = useAction(() =>
    files.shareRemoteFile({
      url: `${apiUrl}/v1/me/export`,
      headers,
      fileName: 'koupe-data.zip',
      mimeType: 'application/zip',
    }),
  );

  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScreenScrollView>
        <Card className="gap-2 p-4">
          <SectionHeader title={t('privacy.exportTitle')} />
          <Text color="textSecondary">{t('privacy.exportMessage')}</Text>
          <Button
            icon="download-outline"
            label={t('privacy.export')}
            isLoading={isDownloading}
            onPress={() => guardOnline(t('errors:codes.offline'), downloadData)}
            className="mt-1"
          />
        </Card>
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
