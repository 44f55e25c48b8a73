import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { api, useOnlineGuard, useWrite, type ClientRequest, type RequestUpdate } from '@/api';
import {
  Illustration,
  ListGroup,
  ListRow,
  PressGuard,
  SectionHeader,
  Text,
  type IconName,
} from '@/components';
import { lacksExactAddress } from '@/features/places/locationValidation';
import { useColors } from '@/theme';
import { formatTimeRange } from '@/utils/time';

import { listTips, widenWindow, type Tip } from './requestTips';
import { useOpenRequestEditor } from './formNavigation';

const TIP_ICONS: Record<Tip, IconName> = {
  widerWindow: 'clock-outline',
  anotherDay: 'calendar-outline',
  photo: 'camera-outline',
  eitherPlace: 'storefront-outline',
  nearestTown: 'map-marker-outline',
};

/** Each tip is a button that makes its change, or opens the editor where a choice is needed. */
export function NoOffersAdvice({ request }: { request: ClientRequest }): ReactElement {
  const { t } = useTranslation(['requests', 'rebooking', 'errors']);
  const colors = useColors();
  const guardOnline = useOnlineGuard();
  const [appliedTip, setAppliedTip] = useState<Tip>();
  const openEditor = useOpenRequestEditor(request.id);
  const [updateRequest] = api.useUpdateRequestMutation();
  const edit = useWrite({
    id: `request:${request.id}`,
    label: t('rebooking:edit.save'),
    // On a small phone the summary, which shows the result, is scrolled out of view.
    successMessage: t('rebooking:edit.done'),
    send: (requestUpdate: RequestUpdate) =>
      updateRequest({ requestId: request.id, requestUpdate }).unwrap(),
  });
  const situation = request.notifiedCount === 0 ? 'uncovered' : 'waiting';
  const widerWindow = widenWindow(request);
  const timeRange = formatTimeRange(widerWindow.timeFrom, widerWindow.timeTo);
  const tips = listTips(request);
  const spinner = <ActivityIndicator testID="tip-spinner" color={colors.text} aria-hidden />;

  function applyTip(tip: Tip, changes: RequestUpdate): void {
    if (edit.isRunning) return;
    setAppliedTip(tip);
    guardOnline(t('errors:codes.offline'), () => edit.run(changes));
  }

  const actions: Record<Tip, () => void> = {
    widerWindow: () => applyTip('widerWindow', widerWindow),
    eitherPlace: () =>
      lacksExactAddress(request.isPinExact, request.addressText ?? '')
        ? openEditor('where')
        : applyTip('eitherPlace', { placePreference: 'either' }),
    anotherDay: () => openEditor('when'),
    photo: () => openEditor('photos'),
    nearestTown: () => openEditor('where'),
  };

  return (
    <View className="gap-2.5">
      <View className="gap-1 px-4 py-2">
        <Illustration name={situation === 'uncovered' ? 'map' : 'hourglass'} size={72} />
        <Text role="heading" variant="heading" className="text-center">
          {t(`advice.${situation}.title`)}
        </Text>
        <Text color="textSecondary" className="text-center">
          {t(`advice.${situation}.message`)}
        </Text>
      </View>
      <SectionHeader size="small" title={t('rebooking:tips.title')} />
      {/* A tip has no confirmation, so the second tap of a double tap must not reach it. */}
      <PressGuard layoutKey={tips.join()}>
        <ListGroup>
          {tips.map((tip) => (
            <ListRow
              key={tip}
              icon={TIP_ICONS[tip]}
              label={t(`rebooking:tips.${tip}.action`, { timeRange })}
              description={t(`rebooking:tips.${tip}.reason`)}
              trailing={edit.isRunning && tip === appliedTip ? spinner : undefined}
              onPress={actions[tip]}
            />
          ))}
        </ListGroup>
      </PressGuard>
    </View>
  );
}
