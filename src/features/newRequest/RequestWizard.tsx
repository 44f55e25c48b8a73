import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useOnlineGuard } from '@/api';
import {
  Button,
  Header,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  UnsavedChangesGuard,
  useBackHandler,
} from '@/components';
import { useAppDispatch } from '@/store';
import { submitFailed } from '@/store/failedSubmits';

import { DiscardDraftButton } from './DiscardDraftButton';
import type { RequestDraft } from './draft';
import { DraftStatusLabel } from './DraftStatusLabel';
import { ReviewStep } from './ReviewStep';
import { StepIndicator } from './StepIndicator';
import { getStep, REVIEW_STEP_INDEX, STEP_FIELDS } from './steps';
import { StepSlide } from './StepSlide';
import { useDraftPhotos } from './useDraftPhotos';
import { useDraftStorage } from './useDraftStorage';
import { usePostRequest } from './usePostRequest';
import { useRequestForm } from './useRequestForm';
import { findReachableStepIndex } from './validation';
import { WhatStep } from './WhatStep';
import { WhenStep } from './WhenStep';
import { WhereStep } from './WhereStep';

const STEP_COMPONENTS = { what: WhatStep, when: WhenStep, where: WhereStep, review: ReviewStep };

type RequestWizardProps = {
  title: string;
  draftKey: string;
  initialDraft: RequestDraft;
  isRestored: boolean;
  /** Makes Next skip the steps that are already filled in. */
  isDuplicate: boolean;
  onOutcomeUnknown: (draft: RequestDraft) => void;
};

export function RequestWizard({
  title,
  draftKey,
  initialDraft,
  isRestored,
  isDuplicate,
  onOutcomeUnknown,
}: RequestWizardProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const guardOnline = useOnlineGuard();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useRequestForm(initialDraft);
  const storage = useDraftStorage(form, draftKey, isRestored);
  const draftPhotos = useDraftPhotos(form);
  const post = usePostRequest({ form, storage, photos: draftPhotos, onOutcomeUnknown });
  const isPosting = post.isRunning || post.hasSucceeded;
  const stepIndex = useWatch({ control: form.control, name: 'stepIndex' });
  const step = getStep(stepIndex);
  const StepComponent = STEP_COMPONENTS[step];

  /** Stops at the first incomplete step, and shows its errors unless it is after `stepIndex`. */
  function goToStep(targetIndex: number): void {
    if (isPosting) return;
    Keyboard.dismiss();
    const reachableIndex = findReachableStepIndex(form.getValues());
    if (targetIndex > stepIndex && reachableIndex <= stepIndex) {
      void form
        .trigger(STEP_FIELDS[getStep(reachableIndex)], { shouldFocus: true })
        .then(() => dispatch(submitFailed()));
    }
    form.setValue('stepIndex', Math.min(targetIndex, reachableIndex));
  }

  useBackHandler(() => goToStep(stepIndex - 1), isFocused && stepIndex > 0);
  // Failed uploads are listed at the top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex, draftPhotos.uploadErrors]);

  const canDiscard = storage.status === 'saved' && !isPosting;
  return (
    <Screen
      header={
        <Header
          title={title}
          navigation="close"
          action={canDiscard && <DiscardDraftButton onDiscard={storage.deleteDraft} />}
        />
      }
    >
      <UnsavedChangesGuard isDirty={storage.status === 'failed'} isSaving={isPosting} />
      <ScreenScrollView ref={scrollViewRef}>
        <StepIndicator stepIndex={stepIndex} onSelect={goToStep} />
        <View pointerEvents={isPosting ? 'none' : 'auto'}>
          <StepSlide stepIndex={stepIndex}>
            <Text role="heading" variant="title">
              {t(`${step}.title`)}
            </Text>
            <StepComponent form={form} draftPhotos={draftPhotos} />
          </StepSlide>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        {stepIndex > 0 && (
          <IconButton
            icon="arrow-left"
            accessibilityLabel={t('common:back')}
            isDisabled={isPosting}
            onPress={() => goToStep(stepIndex - 1)}
          />
        )}
        <DraftStatusLabel status={storage.status} />
        {step === 'review' ? (
          <Button
            label={t('post')}
            isLoading={isPosting}
            onPress={() => guardOnline(t('offline'), post.run)}
            className="flex-1"
          />
        ) : (
          <Button
            key={step}
            label={t('next')}
            onPress={() => goToStep(isDuplicate ? REVIEW_STEP_INDEX : stepIndex + 1)}
            className="flex-1"
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
