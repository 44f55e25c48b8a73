import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getErrorMessage, hasFieldErrors, hasUnknownOutcome, isTransientError } from '@/api';
import { useAppDispatch, useAppSelector } from '@/store';
import { selectWrites, startWrite, writeRemoved, type Write } from '@/store/writes';
import { useColors } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

// Most writes end within this time, and their banner would only flash.
const RUNNING_DELAY_MS = 400;

type WriteGroup = [Write, ...Write[]];
type RowProps = { writes: WriteGroup };

function getTitle(writes: WriteGroup): string {
  return writes.length > 1 ? `${writes[0].label} (${writes.length})` : writes[0].label;
}

function RunningRow({ writes }: RowProps): ReactElement {
  const { t } = useTranslation('writes');
  const colors = useColors();
  const title = getTitle(writes);
  return (
    <Animated.View entering={FadeIn.delay(RUNNING_DELAY_MS)} style={{ pointerEvents: 'none' }}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        className="min-h-14 flex-row items-center gap-2.5 rounded-tile bg-text px-3.5 py-2"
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
    </Animated.View>
  );
}

function FailedRow({ writes }: RowProps): ReactElement {
  const { t } = useTranslation(['writes', 'common']);
  const dispatch = useAppDispatch();
  const { error, getFormValues } = writes[0];
  const title = t(hasUnknownOutcome(error) ? 'unconfirmed' : 'failed', { label: getTitle(writes) });
  const message = getErrorMessage(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <View
      role="alert"
      className="flex-row gap-2.5 rounded-tile border border-error bg-error-container py-3 pl-3.5 pr-2"
    >
      <Icon name="alert-circle-outline" color="error" />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label">{title}</Text>
        <Text>{message}</Text>
        {getFormValues && hasFieldErrors(error) && (
          <Text color="textSecondary">{t('valuesKept')}</Text>
        )}
        {isTransientError(error) && (
          <Button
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
        accessibilityLabel={t('dismiss')}
        onPress={() => writes.forEach(({ id }) => dispatch(writeRemoved(id)))}
      />
    </View>
  );
}

/** Returns the oldest write with `status`, and the others that share its label. */
function findFirstGroup(writes: Write[], status: Write['status']): WriteGroup | undefined {
  const [first, ...others] = writes.filter((write) => write.status === status);
  return first && [first, ...others.filter(({ label }) => label === first.label)];
}

/** Shows the running and failed writes that the current route does not show itself. */
export function WriteBanner(): ReactElement {
  const pathname = usePathname();
  const writes = useAppSelector(selectWrites).filter((write) => write.pathname !== pathname);
  const failedWrites = findFirstGroup(writes, 'failed');
  const runningWrites = findFirstGroup(writes, 'running');
  return (
    <>
      {failedWrites && <FailedRow writes={failedWrites} />}
      {runningWrites && <RunningRow writes={runningWrites} />}
    </>
  );
}
