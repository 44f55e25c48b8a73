import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, ListGroup, Screen, ScreenScrollView, SwitchRow, Text } from '@/components';

import { PauseSettings } from './PauseSettings';
import { QuietHoursSettings } from './QuietHoursSettings';
import { useNotificationPreferences } from './useNotificationPreferences';

export function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { preferences, onChange } = useNotificationPreferences();
  return (
    <Screen header={<Header title={t('alerts.title')} />}>
      <ScreenScrollView>
        <Text color="textSecondary">{t('alerts.introduction')}</Text>
        <ListGroup>
          <SwitchRow
            icon="content-cut"
            label={t('alerts.onlyMyServices')}
            description={t('alerts.onlyMyServicesHint')}
            isOn={preferences.onlyMyServices}
            onChange={(onlyMyServices) => onChange({ onlyMyServices })}
          />
        </ListGroup>
        <QuietHoursSettings preferences={preferences} onChange={onChange} />
        <PauseSettings preferences={preferences} onChange={onChange} />
      </ScreenScrollView>
    </Screen>
  );
}
