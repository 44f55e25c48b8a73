import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { api, type AppointmentDetail } from '@/api';
import {
  Button,
  Header,
  HeroSkeleton,
  Illustration,
  QueryContent,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  useHasLargeText,
} from '@/components';
import { AddToCalendarButton } from '@/features/appointments/AddToCalendarButton';
import { AgreementCard } from '@/features/appointments/AgreementCard';
import { AppointmentHero } from '@/features/appointments/AppointmentHero';
import { LocationCard } from '@/features/appointments/LocationCard';
import { FactorQuestionCard } from '@/features/results/FactorQuestionCard';
import { motion } from '@/theme';
import { HOME_PATHS } from '@/utils/navigation';
import { useNow } from '@/utils/useNow';

const ENTERING_ANIMATION = ZoomIn.duration(motion.transitionDurationMs);

function goHome(): void {
  router.dismissTo(HOME_PATHS.client);
}

function Confirmation({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const now = useNow();
  const hasLargeText = useHasLargeText();
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <>
      <ScreenScrollView>
        <View className={`gap-3 py-1 ${hasLargeText ? 'items-start' : 'flex-row items-center'}`}>
          <Animated.View entering={ENTERING_ANIMATION}>
            <Illustration name="partyPopper" size={64} />
          </Animated.View>
          <View className={hasLargeText ? '' : 'flex-1'}>
            <Text role="heading" variant="title">
              {t('booked.title')}
            </Text>
            <Text color="textSecondary">{t('booked.message')}</Text>
          </View>
        </View>
        <AppointmentHero appointment={appointment} now={now}>
          <AddToCalendarButton appointment={appointment} variant="onHero" />
        </AppointmentHero>
        <FactorQuestionCard appointmentId={appointment.id} />
        <AgreementCard appointment={{ ...appointment, request: null }} />
        <LocationCard appointment={appointment} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button variant="tonal" label={t('booked.done')} onPress={goHome} />
        <Button
          label={t('common:viewAppointment')}
          onPress={() => router.push(`/appointments/${appointment.id}`)}
          className="flex-1"
        />
      </ScreenFooter>
    </>
  );
}

export function BookedScreen(): ReactElement {
  const { t } = useTranslation('requests');
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  const query = api.useGetAppointmentQuery({ appointmentId });
  return (
    <Screen
      header={<Header title={t('booked.header')} navigation="close" onNavigate={goHome} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryContent query={query} skeleton={<HeroSkeleton />}>
        {(appointment) =>
          appointment.status === 'cancelled' ? (
            <Redirect href={`/requests/${appointment.requestId}`} />
          ) : (
            <Confirmation appointment={appointment} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
