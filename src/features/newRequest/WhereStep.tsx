import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/api';
import {
  ListGroup,
  OptionRow,
  OptionTile,
  PLACE_PREFERENCE_ICONS,
  SectionHeader,
  SwitchRow,
} from '@/components';
import { RadiusField } from '@/features/places/RadiusField';

import { LocationField } from './LocationField';
import type { RequestForm } from './validation';

const DEFAULT_TRAVEL_RADIUS_KM = 5;
const PLACE_PREFERENCES = ['either', 'client', 'premises'] as const;

function TravelRadiusField({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation('newRequest');
  const { field } = useController({ control: form.control, name: 'travelRadiusKm' });
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="map-marker-radius-outline"
          label={t('where.limitTravel')}
          description={t('where.limitTravelHint')}
          isOn={field.value !== null}
          onChange={(isOn) => field.onChange(isOn ? DEFAULT_TRAVEL_RADIUS_KM : null)}
        />
      </ListGroup>
      {field.value !== null && (
        <RadiusField
          label={t('where.travelRadius')}
          value={field.value}
          min={LIMITS.RequestInput.travelRadiusKm.minimum}
          max={LIMITS.RequestInput.travelRadiusKm.maximum}
          onChange={field.onChange}
        />
      )}
    </>
  );
}

export function WhereStep({ form }: { form: RequestForm }): ReactElement {
  const { t } = useTranslation('newRequest');
  const { field } = useController({ control: form.control, name: 'placePreference' });
  return (
    <>
      <LocationField form={form} />
      <SectionHeader size="small" title={t('where.preference')} />
      <OptionRow accessibilityLabel={t('where.preference')}>
        {PLACE_PREFERENCES.map((preference) => (
          <OptionTile
            key={preference}
            icon={PLACE_PREFERENCE_ICONS[preference]}
            label={t(`where.preferences.${preference}`)}
            isSelected={field.value === preference}
            onPress={() => field.onChange(preference)}
          />
        ))}
      </OptionRow>
      {field.value !== 'client' && <TravelRadiusField form={form} />}
    </>
  );
}
