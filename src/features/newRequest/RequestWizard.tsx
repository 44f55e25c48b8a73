import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useOnlineGuard } from '@/api';
import {
  Button,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Text,
  useBackHandler,
} from '@/components';
import { useAppDispatch } from '@/store';
import { submitFailed } from '@/store/failedSubmits';

import { DraftHeader } from './DraftHeader';
import { DraftStatusLabel } from './DraftStatusLabel';
import { ReviewStep } from './ReviewStep';
import { StepIndicator } from './StepIndicator';
import { getStep, REVIEW_STEP_INDEX, STEP_FIELDS } from './steps';
import { StepSlide } from './StepSlide';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';
import { findReachableStepIndex } from './validation';
import { WhatStep } from './WhatStep';
import { WhenStep } from './WhenStep';
import { WhereStep } from './WhereStep';

const STEP_COMPONENTS = { what: WhatStep, when: WhenStep, where: WhereStep, review: ReviewStep };

type RequestWizardProps = DraftFormOptions & {
  title: string;
  /** Makes Next skip the steps that are already filled in. */
  isDuplicate: boolean;
};

export function RequestWizard({
  title,
  isDuplicate,
  ...options
}: RequestWizardProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const guardOnline = useOnlineGuard();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { form, storage, draftPhotos, postRequest, isPosting } = useDraftForm(options);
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

  return (
    <Screen header={<DraftHeader title={title} storage={storage} isPosting={isPosting} />}>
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
            onPress={() => guardOnline(t('offline'), postRequest)}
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
