import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnlineGuard, type StylistDetail } from '@/api';
import { Button, Hint, Screen, ScreenFooter, ScreenScrollView } from '@/components';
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
        <StylistSummary stylist={stylist} name={stylist.professional.displayName} />
        <Hint
          icon="lock-outline"
          message={t(stylist.lastVisit ? 'direct.namedPrivacy' : 'direct.privacy', { name })}
        />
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
