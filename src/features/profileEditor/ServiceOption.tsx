import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ServiceType } from '@/api';
import { getSelectionClasses, Icon, SERVICE_ICONS, Text } from '@/components';

type ServiceOptionProps = { service: ServiceType; isSelected: boolean; onPress: () => void };

export function ServiceOption({ service, isSelected, onPress }: ServiceOptionProps): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3.5 rounded-card border p-3.5 active:opacity-70 ${getSelectionClasses(isSelected)}`}
    >
      <Icon name={SERVICE_ICONS[service]} size={24} />
      <View className="flex-1">
        <Text variant="subheading">{t(`common:services.${service}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`services.examples.${service}`)}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={22}
        color={isSelected ? 'text' : 'textSecondary'}
      />
    </Pressable>
  );
}
