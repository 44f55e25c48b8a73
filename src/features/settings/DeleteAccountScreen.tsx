import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useWrite, type Role } from '@/api';
import {
  Button,
  ConfirmDialog,
  Header,
  Icon,
  ListGroup,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  type IconName,
} from '@/components';
import { sessionEnded, useAccount, useAppDispatch, useToast } from '@/store';

const CONSEQUENCE_ICONS = {
  appointments: 'calendar-remove-outline',
  requests: 'clipboard-remove-outline',
  offers: 'tag-off-outline',
  data: 'eraser',
  reviews: 'star-outline',
  profile: 'account-off-outline',
  email: 'email-lock-outline',
} satisfies Record<string, IconName>;

const CONSEQUENCES: Record<Role, (keyof typeof CONSEQUENCE_ICONS)[]> = {
  client: ['appointments', 'requests', 'data', 'reviews', 'email'],
  professional: ['appointments', 'offers', 'data', 'profile', 'email'],
  moderator: ['data', 'email'],
};

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { role } = useAccount();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestDeletion] = api.useDeleteAccountMutation();

  const deletion = useWrite({
    id: 'accountDeletion',
    label: t('deletion.title'),
    send: async () => {
      await requestDeletion().unwrap();
      dispatch(sessionEnded());
      showToast(t('deletion.done'));
    },
  });

  return (
    <Screen header={<Header title={t('deletion.title')} />}>
      <ScreenScrollView>
        <Text role="heading" variant="title">
          {t('deletion.heading')}
        </Text>
        <ListGroup>
          {CONSEQUENCES[role].map((name) => (
            <View key={name} className="flex-row items-center gap-3 py-3">
              <Icon name={CONSEQUENCE_ICONS[name]} size={22} color="textSecondary" />
              <Text variant="bodyLarge" className="flex-1">
                {t(`deletion.consequences.${name}`)}
              </Text>
            </View>
          ))}
        </ListGroup>
        <Text color="textSecondary">{t('deletion.exportHint')}</Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t('deletion.title')}
          onPress={() => setIsConfirming(true)}
          className="flex-1"
        />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          dismissLabel={t('deletion.dismiss')}
          isLoading={deletion.isRunning}
          onConfirm={() => deletion.run()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
