import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters';
import { getFieldErrorMessage } from '@/api';
import { FieldError, ListGroup, ListRow, SwitchRow } from '@/components';

import type { PreferencesProps } from './useNotificationPreferences';

const DEFAULT_QUIET_HOURS = { quietFrom: '22:00', quietTo: '08:00' };
const NO_QUIET_HOURS = { quietFrom: null, quietTo: null };
const BOUNDS = ['quietFrom', 'quietTo'] as const;

type Bound = (typeof BOUNDS)[number];

export function QuietHoursSettings({ preferences, onChange }: PreferencesProps): ReactElement {
  const { t } = useTranslation('settings');
  const { DateTimePicker } = useAdapters();
  const [editedBound, setEditedBound] = useState<Bound | null>(null);
  const [hasEqualBounds, setHasEqualBounds] = useState(false);
  const isEnabled = preferences.quietFrom !== null;

  function toggleQuietHours(isOn: boolean): void {
    setHasEqualBounds(false);
    onChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS);
  }

  function changeBound(bound: Bound, time: string): void {
    const isEqual = time === preferences[bound === 'quietFrom' ? 'quietTo' : 'quietFrom'];
    setEditedBound(null);
    setHasEqualBounds(isEqual);
    if (!isEqual) onChange({ [bound]: time });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="weather-night"
          label={t('alerts.quietHours')}
          description={t('alerts.quietHoursHint')}
          isOn={isEnabled}
          onChange={toggleQuietHours}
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
      {hasEqualBounds && <FieldError message={getFieldErrorMessage('empty_period')} />}
      {editedBound && (
        <DateTimePicker
          mode="time"
          title={t(`alerts.${editedBound}`)}
          value={preferences[editedBound] ?? DEFAULT_QUIET_HOURS[editedBound]}
          onConfirm={(time) => changeBound(editedBound, time)}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
