import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useOnlineGuard, useWrite, type ClientRequest, type RequestUpdate } from '@/api';
import { Illustration, ListGroup, ListRow, SectionHeader, Text, type IconName } from '@/components';
import { lacksExactAddress } from '@/features/places/locationValidation';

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
  const guardOnline = useOnlineGuard();
  const openEditor = useOpenRequestEditor(request.id);
  const [updateRequest] = api.useUpdateRequestMutation();
  const edit = useWrite({
    id: `request:${request.id}`,
    label: t('rebooking:edit.save'),
    send: (requestUpdate: RequestUpdate) =>
      updateRequest({ requestId: request.id, requestUpdate }).unwrap(),
  });
  const situation = request.notifiedCount === 0 ? 'uncovered' : 'waiting';
  const widerWindow = widenWindow(request);

  function applyChanges(changes: RequestUpdate): void {
    guardOnline(t('errors:codes.offline'), () => edit.run(changes));
  }

  const actions: Record<Tip, () => void> = {
    widerWindow: () => applyChanges(widerWindow),
    eitherPlace: () =>
      lacksExactAddress(request.isPinExact, request.addressText ?? '')
        ? openEditor('where')
        : applyChanges({ placePreference: 'either' }),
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
      <ListGroup>
        {listTips(request).map((tip) => (
          <ListRow
            key={tip}
            icon={TIP_ICONS[tip]}
            label={t(`rebooking:tips.${tip}.action`, widerWindow)}
            description={t(`rebooking:tips.${tip}.reason`)}
            onPress={actions[tip]}
          />
        ))}
      </ListGroup>
    </View>
  );
}
