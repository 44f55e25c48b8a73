import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnlineGuard, type StylistDetail } from '@/api';
import { Button, Icon, Screen, ScreenFooter, ScreenScrollView, Text } from '@/components';
import { StylistSummary } from '@/features/favourites/StylistSummary';
import { getFirstName } from '@/utils/text';

import { DraftHeader } from './DraftHeader';
import { RequestSections } from './RequestSections';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';

type DirectRequestFormProps = DraftFormOptions & { stylist: StylistDetail };

export function DirectRequestForm({ stylist, ...options }: DirectRequestFormProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'newRequest']);
  const guardOnline = useOnlineGuard();
  const { form, storage, draftPhotos, postRequest, isPosting } = useDraftForm(options);
  const name = getFirstName(stylist.professional.displayName);
  const title = t(stylist.lastVisit ? 'bookAgainNamed' : 'bookNamed', { name });
  return (
    <Screen header={<DraftHeader title={title} storage={storage} isPosting={isPosting} />}>
      <ScreenScrollView>
        <StylistSummary stylist={stylist} />
        <View className="flex-row items-start gap-2">
          <Icon name="lock-outline" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary" className="flex-1">
            {t(stylist.lastVisit ? 'direct.namedPrivacy' : 'direct.privacy', { name })}
          </Text>
        </View>
        <View pointerEvents={isPosting ? 'none' : 'auto'} className="gap-3">
          <RequestSections form={form} draftPhotos={draftPhotos} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('direct.send', { name })}
          isLoading={isPosting}
          onPress={() => guardOnline(t('newRequest:offline'), postRequest)}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
