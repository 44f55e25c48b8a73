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
  // Changes that make the bounds equal. They are saved with the next change that does not.
  const [invalidChanges, setInvalidChanges] = useState<Partial<Record<Bound, string>>>();
  const bounds = { ...preferences, ...invalidChanges };
  const isEnabled = preferences.quietFrom !== null;

  function toggleQuietHours(isOn: boolean): void {
    setInvalidChanges(undefined);
    onChange(isOn ? DEFAULT_QUIET_HOURS : NO_QUIET_HOURS);
  }

  function changeBound(bound: Bound, time: string): void {
    const changes = { ...invalidChanges, [bound]: time };
    const isEqual = time === bounds[bound === 'quietFrom' ? 'quietTo' : 'quietFrom'];
    setEditedBound(null);
    setInvalidChanges(isEqual ? changes : undefined);
    if (!isEqual) onChange(changes);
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
              value={bounds[bound] ?? undefined}
              onPress={() => setEditedBound(bound)}
            />
          ))}
      </ListGroup>
      {invalidChanges && <FieldError message={getFieldErrorMessage('empty_period')} />}
      {editedBound && (
        <DateTimePicker
          mode="time"
          title={t(`alerts.${editedBound}`)}
          value={bounds[editedBound] ?? DEFAULT_QUIET_HOURS[editedBound]}
          onConfirm={(time) => changeBound(editedBound, time)}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
