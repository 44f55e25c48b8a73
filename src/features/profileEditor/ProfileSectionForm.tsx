import { useState, type ReactElement, type ReactNode } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, useFormSubmit, type OwnProfile, type ProfileUpdate } from '@/api';
import { Button, ScreenFooter, ScreenScrollView, Text, UnsavedChangesGuard } from '@/components';
import { useToast } from '@/store';
import { goBack } from '@/utils/navigation';

import { advanceChecklist } from './navigation';
import { findNextSection, listMissingSections, type ProfileSection } from './sections';

type ProfileSectionFormProps<Values extends FieldValues, Output> = {
  section: ProfileSection;
  profile: OwnProfile;
  form: UseFormReturn<Values, unknown, Output>;
  /** Returns only the fields of this section, so that the others keep their values. */
  buildUpdate: (values: Output) => ProfileUpdate;
  fieldAliases?: Record<string, FieldPath<Values>>;
  /** True once the screen has saved by other means and is about to leave. */
  isLeaving?: boolean;
  children: ReactNode;
};

/** Saving a section that verification lacked leads on to the next one; any other save goes back. */
export function ProfileSectionForm<Values extends FieldValues, Output>({
  section,
  profile,
  form,
  buildUpdate,
  fieldAliases,
  isLeaving = false,
  children,
}: ProfileSectionFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation(['profileEditor', 'common']);
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const [updateProfile, { isLoading, isSuccess }] = api.useUpdateProfileMutation();
  const [checklistSection] = useState(() =>
    listMissingSections(profile).find((name) => name === section),
  );

  const submitForm = useFormSubmit(
    form,
    async (values) => {
      const savedProfile = await updateProfile({ profileUpdate: buildUpdate(values) }).unwrap();
      if (checklistSection)
        return advanceChecklist(findNextSection(savedProfile, checklistSection));
      showToast(t('common:saved'));
      goBack();
    },
    fieldAliases,
  );

  return (
    <>
      <ScreenScrollView>
        <Text variant="bodyLarge" color="textSecondary">
          {t(`${section}.introduction`)}
        </Text>
        {children}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={checklistSection ? t('saveAndContinue') : t('common:save')}
          isLoading={isLoading || isSuccess}
          onPress={submitForm}
          className="flex-1"
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={isDirty} isSaving={isLoading || isSuccess || isLeaving} />
    </>
  );
}
