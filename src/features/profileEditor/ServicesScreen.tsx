import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OwnProfile, ServiceType } from '@/api';
import {
  FieldError,
  Grid,
  OptionTile,
  SERVICE_ICONS,
  SERVICE_TYPES,
  useHasLargeText,
} from '@/components';

import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';

function ServicesForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const form = useForm({ defaultValues: { services: profile.services } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'services',
    rules: { required: t('services.required') },
  });

  function toggleService(toggledService: ServiceType): void {
    field.onChange(
      SERVICE_TYPES.filter((service) =>
        service === toggledService ? !field.value.includes(service) : field.value.includes(service),
      ),
    );
  }

  const hasLargeText = useHasLargeText();
  return (
    <ProfileSectionForm
      section="services"
      profile={profile}
      form={form}
      buildUpdate={(values) => values}
    >
      <Grid columnCount={hasLargeText ? 1 : 2} gap={10}>
        {SERVICE_TYPES.map((service) => (
          <OptionTile
            key={service}
            role="checkbox"
            icon={field.value.includes(service) ? 'check-circle' : SERVICE_ICONS[service]}
            label={t(`common:services.${service}`)}
            description={t(`services.examples.${service}`)}
            isSelected={field.value.includes(service)}
            onPress={() => toggleService(service)}
          />
        ))}
      </Grid>
      <FieldError message={fieldState.error?.message} />
    </ProfileSectionForm>
  );
}

export function ServicesScreen(): ReactElement {
  return (
    <ProfileSectionScreen section="services">
      {(profile) => <ServicesForm profile={profile} />}
    </ProfileSectionScreen>
  );
}
