import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { api, type AppointmentDetail } from '@/api';
import {
  Avatar,
  Button,
  Card,
  Header,
  Illustration,
  QueryContent,
  Rating,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@/components';
import { AddToCalendarButton } from '@/features/appointments/AddToCalendarButton';
import { motion } from '@/theme';
import { HOME_PATHS } from '@/utils/navigation';

import { BookingTerms } from './BookingTerms';

const ENTERING_ANIMATION = ZoomIn.duration(motion.transitionDurationMs);

function goHome(): void {
  router.dismissTo(HOME_PATHS.client);
}

function Confirmation({ appointment }: { appointment: AppointmentDetail }): ReactElement {
  const { t } = useTranslation(['requests', 'common']);
  const { displayName, avatar, ratingAvg, ratingCount } = appointment.professional;
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <>
      <ScreenScrollView>
        <View className="grow justify-center gap-1.5 pb-1">
          <Animated.View entering={ENTERING_ANIMATION}>
            <Illustration name="partyPopper" />
          </Animated.View>
          <Text role="heading" variant="title" className="text-center">
            {t('booked.title')}
          </Text>
          <Text color="textSecondary" className="text-center">
            {t('booked.message')}
          </Text>
        </View>
        <Card accent="success">
          <View className="flex-row items-center gap-3">
            <Avatar name={displayName} image={avatar} />
            <View className="flex-1 items-start gap-0.5">
              <Text variant="subheading">{displayName}</Text>
              <Rating average={ratingAvg} count={ratingCount} isVerbose />
            </View>
          </View>
          <BookingTerms
            {...appointment}
            address={appointment.addressText ?? appointment.locality}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <View className="flex-1 gap-2">
          <AddToCalendarButton appointment={appointment} variant="secondary" />
          <View className="flex-row gap-2">
            <Button variant="secondary" label={t('booked.done')} onPress={goHome} />
            <Button
              label={t('common:viewAppointment')}
              onPress={() => router.push(`/appointments/${appointment.id}`)}
              className="flex-1"
            />
          </View>
        </View>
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
      <QueryContent query={query}>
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
