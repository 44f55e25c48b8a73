import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnlineGuard, type StylistDetail } from '@/api';
import {
  Button,
  Header,
  Icon,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  UnsavedChangesGuard,
} from '@/components';
import { StylistSummary } from '@/features/favourites/StylistSummary';
import { getFirstName } from '@/utils/text';

import { DiscardDraftButton } from './DiscardDraftButton';
import type { RequestDraft } from './draft';
import { RequestSections } from './RequestSections';
import { useDraftPhotos } from './useDraftPhotos';
import { useDraftStorage } from './useDraftStorage';
import { usePostRequest } from './usePostRequest';
import { useRequestForm } from './useRequestForm';

type DirectRequestFormProps = {
  stylist: StylistDetail;
  draftKey: string;
  initialDraft: RequestDraft;
  isRestored: boolean;
  onOutcomeUnknown: (draft: RequestDraft) => void;
};

export function DirectRequestForm({
  stylist,
  draftKey,
  initialDraft,
  isRestored,
  onOutcomeUnknown,
}: DirectRequestFormProps): ReactElement {
  const { t } = useTranslation(['rebooking', 'newRequest']);
  const guardOnline = useOnlineGuard();
  const form = useRequestForm(initialDraft);
  const storage = useDraftStorage(form, draftKey, isRestored);
  const draftPhotos = useDraftPhotos(form);
  const post = usePostRequest({ form, storage, photos: draftPhotos, onOutcomeUnknown });
  const isPosting = post.isRunning || post.hasSucceeded;
  const canDiscard = storage.status === 'saved' && !isPosting;
  const name = getFirstName(stylist.professional.displayName);
  return (
    <Screen
      header={
        <Header
          title={t(stylist.lastVisit ? 'bookAgainNamed' : 'bookNamed', { name })}
          navigation="close"
          action={canDiscard && <DiscardDraftButton onDiscard={storage.deleteDraft} />}
        />
      }
    >
      <UnsavedChangesGuard isDirty={storage.status === 'failed'} isSaving={isPosting} />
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
          onPress={() => guardOnline(t('newRequest:offline'), post.run)}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
