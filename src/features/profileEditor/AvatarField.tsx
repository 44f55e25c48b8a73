import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, useWrite, type OwnProfile } from '@/api';
import { Avatar, Button, Card, IconButton, Text, useHasLargeText } from '@/components';
import { PhotoSourceSheet } from '@/features/uploads/PhotoSourceSheet';
import { useUploadFile } from '@/features/uploads/useUploadFile';

/** Saves each change immediately, independently of the enclosing form. */
export function AvatarField({ profile }: { profile: OwnProfile }): ReactElement {
  const { t } = useTranslation('profileEditor');
  const uploadFile = useUploadFile();
  const hasLargeText = useHasLargeText();
  const [updateProfile] = api.useUpdateProfileMutation();
  const [isPicking, setIsPicking] = useState(false);
  const write = useWrite({
    id: 'profile:avatar',
    label: t('about.photo'),
    send: async (uri: string | null) => {
      const avatarId = uri && (await uploadFile(uri, 'avatar')).id;
      await updateProfile({ profileUpdate: { avatarId } }).unwrap();
    },
  });

  return (
    <Card className={`gap-3.5 p-3 ${hasLargeText ? '' : 'flex-row items-center'}`}>
      <Avatar name={profile.displayName} image={profile.avatar} size={88} />
      <View className="shrink gap-2">
        <View>
          <Text variant="subheading">{t('about.photo')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('about.photoHint')}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Button
            variant="secondary"
            size="small"
            label={t(profile.avatar ? 'replace' : 'about.addPhoto')}
            isLoading={write.isRunning}
            onPress={() => setIsPicking(true)}
            className="shrink"
          />
          {profile.avatar && (
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t('about.removePhoto')}
              isDisabled={write.isRunning}
              onPress={() => write.run(null)}
            />
          )}
        </View>
      </View>
      {isPicking && (
        <PhotoSourceSheet
          maxCount={1}
          onPhoto={(uri) => void write.run(uri)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Card>
  );
}
