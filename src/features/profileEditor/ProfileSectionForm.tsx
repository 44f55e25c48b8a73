import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, useFormWrite, type OwnProfile, type ProfileUpdate } from '@/api';
import { Button, ScreenFooter, ScreenScrollView, Text, UnsavedChangesGuard } from '@/components';
import { goBack } from '@/utils/navigation';

import { advanceChecklist } from './navigation';
import { findNextSection, listMissingSections, type ProfileSection } from './sections';

type ProfileSectionFormProps<Values extends FieldValues, Output> = {
  section: ProfileSection;
  /** Shown above the fields. */
  introduction?: string;
  profile: OwnProfile;
  form: UseFormReturn<Values, unknown, Output>;
  /** Returns only the fields of this section, so that the others keep their values. */
  buildUpdate: (values: Output) => ProfileUpdate;
  fieldAliases?: Record<string, FieldPath<Values>>;
  /** Disables the unsaved-changes guard, while another write of the screen runs or has succeeded. */
  isLeaving?: boolean;
  /** Replaces the back navigation after a save. */
  onSaved?: (savedProfile: OwnProfile) => void;
  children: ReactNode;
};

/** Saving a section that was missing for verification opens the next one. Other saves go back. */
export function ProfileSectionForm<Values extends FieldValues, Output>({
  section,
  introduction,
  profile,
  form,
  buildUpdate,
  fieldAliases,
  isLeaving = false,
  onSaved = goBack,
  children,
}: ProfileSectionFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const { isDirty } = useFormState({ control: form.control });
  const [updateProfile] = api.useUpdateProfileMutation();
  const [checklistSection] = useState(() =>
    listMissingSections(profile).find((name) => name === section),
  );

  const write = useFormWrite(form, {
    id: `profile:${section}`,
    label: t(`${section}.title`),
    successMessage: checklistSection ? undefined : t('common:saved'),
    fieldAliases,
    send: (values) => updateProfile({ profileUpdate: buildUpdate(values) }).unwrap(),
    onSuccess: (savedProfile) =>
      checklistSection
        ? advanceChecklist(findNextSection(savedProfile, checklistSection))
        : onSaved(savedProfile),
  });
  const isSaving = write.isRunning || write.hasSucceeded;

  return (
    <>
      <ScreenScrollView>
        {introduction && (
          <Text variant="bodyLarge" color="textSecondary">
            {introduction}
          </Text>
        )}
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={checklistSection ? t('saveAndContinue') : t('common:save')}
          isLoading={isSaving}
          onPress={write.run}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={isDirty} isSaving={isSaving || isLeaving} />
    </>
  );
}
