import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnProfile, ServiceType } from '@/api';
import { FieldError, SERVICE_TYPES } from '@/components';

import { ProfileSectionForm } from './ProfileSectionForm';
import { ProfileSectionScreen } from './ProfileSectionScreen';
import { ServiceOption } from './ServiceOption';

function ServicesForm({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const form = useForm({ defaultValues: { services: profile.services } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'services',
    rules: { required: t('services.required') },
  });

  function toggleService(service: ServiceType): void {
    const services = new Set(field.value);
    if (services.has(service)) services.delete(service);
    else services.add(service);
    field.onChange(SERVICE_TYPES.filter((type) => services.has(type)));
  }

  return (
    <ProfileSectionForm
      section="services"
      introduction={t('services.introduction')}
      profile={profile}
      form={form}
      buildUpdate={(values) => values}
    >
      <View className="gap-2">
        {SERVICE_TYPES.map((service) => (
          <ServiceOption
            key={service}
            service={service}
            isSelected={field.value.includes(service)}
            onPress={() => toggleService(service)}
          />
        ))}
      </View>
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
