import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { hasFieldErrors, isTransientError } from '@/api';
import { useAppDispatch } from '@/store';
import { startWrite, writeRemoved } from '@/store/writes';
import { useColors } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { WriteFailure, WriteGroup } from './writeGroups';

export function RunningWriteBanner({ title }: Pick<WriteGroup, 'title'>): ReactElement {
  const { t } = useTranslation('writes');
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      className="flex-row items-center gap-2.5 rounded-card bg-text px-3.5 py-2"
    >
      <ActivityIndicator color={colors.surface} aria-hidden />
      <View className="flex-1">
        <Text variant="label" color="surface">
          {title}
        </Text>
        <Text variant="caption" color="surface">
          {t('running')}
        </Text>
      </View>
    </View>
  );
}

export function FailedWriteBanner({ writes, title, message }: WriteFailure): ReactElement {
  const { t } = useTranslation(['writes', 'common']);
  const dispatch = useAppDispatch();
  const { error, getFormValues } = writes[0];
  return (
    <View role="alert" className="flex-row gap-2.5 rounded-card bg-error-container pl-3.5">
      <View className="pt-3">
        <Icon name="alert-circle-outline" color="error" />
      </View>
      <View className="flex-1 items-start gap-0.5 py-3">
        <Text variant="label">{title}</Text>
        <Text>{message}</Text>
        {getFormValues && hasFieldErrors(error) && (
          <Text color="textSecondary">{t('valuesKept')}</Text>
        )}
        {isTransientError(error) && (
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => writes.forEach((write) => void dispatch(startWrite(write)))}
            className="mt-2"
          />
        )}
      </View>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel={t('dismiss')}
        onPress={() => writes.forEach(({ id }) => dispatch(writeRemoved(id)))}
      />
    </View>
  );
}
