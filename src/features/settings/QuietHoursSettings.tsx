import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { ListGroup, ListRow, SwitchRow } from '@/components';

import type { PreferencesProps } from './useNotificationPreferences';

const DEFAULT_QUIET_HOURS = { quietFrom: '22:00', quietTo: '08:00' };
const NO_QUIET_HOURS = { quietFrom: null, quietTo: null };
const BOUNDS = ['quietFrom', 'quietTo'] as const;

export function QuietHoursSettings({ preferences, onChange }: PreferencesProps): ReactElement {
  const { t } = useTranslation('settings');
  const { DateTimePicker } = useAdapters();
  const [editedBound, setEditedBound] = useState<(typeof BOUNDS)[number] | null>(null);
  const isEnabled = preferences.quietFrom !== null;
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="weather-night"
          label={t('alerts.quietHours')}
          description={t('alerts.quietHoursHint')}
          isOn={isEnabled}
          onChange={(isOn) => onChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS)}
        />
        {isEnabled &&
          BOUNDS.map((bound) => (
            <ListRow
              key={bound}
              label={t(`alerts.${bound}`)}
              value={preferences[bound] ?? undefined}
              onPress={() => setEditedBound(bound)}
            />
          ))}
      </ListGroup>
      {editedBound && (
        <DateTimePicker
          mode="time"
          title={t(`alerts.${editedBound}`)}
          value={preferences[editedBound] ?? DEFAULT_QUIET_HOURS[editedBound]}
          onConfirm={(time) => {
            setEditedBound(null);
            onChange({ [editedBound]: time });
          }}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
