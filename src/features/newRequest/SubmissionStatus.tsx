import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView } from '@/components';
import { useAppDispatch, useAppSelector, useIsOnline, useToast } from '@/store';
import { selectWrite } from '@/store/writes';

import type { RequestDraft } from './draft';
import { getPostWriteId, resolveSubmission } from './submission';

type SubmissionStatusProps = {
  draftKey: string;
  draft: RequestDraft;
  onNotPosted: (draft: RequestDraft) => void;
};

/** Replaces the form of a submitted draft until the server says whether it was posted. */
export function SubmissionStatus({
  draftKey,
  draft,
  onNotPosted,
}: SubmissionStatusProps): ReactElement {
  const { t } = useTranslation('newRequest');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isPosting = useAppSelector(
    (state) => selectWrite(state, getPostWriteId(draft))?.status === 'running',
  );
  const [hasCheckFailed, setHasCheckFailed] = useState(false);
  const shouldCheck = isOnline && !isPosting && !hasCheckFailed;

  useFocusEffect(
    useCallback(() => {
      if (!shouldCheck) return;
      let isFocused = true;
      dispatch(resolveSubmission(draftKey, draft)).then(
        (outcome) => {
          if ('draft' in outcome) return onNotPosted(outcome.draft);
          showToast(t('posted'));
          if (isFocused) router.replace(`/requests/${outcome.request.id}`);
        },
        () => setHasCheckFailed(true),
      );
      return () => {
        isFocused = false;
      };
    }, [dispatch, draft, draftKey, onNotPosted, shouldCheck, showToast, t]),
  );

  return (
    <ScreenScrollView>
      {isPosting ? (
        <EmptyState
          illustration="barberPole"
          title={t('submission.postingTitle')}
          message={t('submission.postingMessage')}
        />
      ) : (
        <EmptyState
          illustration="cloud"
          title={t('submission.unknownTitle')}
          message={t('submission.unknownMessage')}
          action={{
            label: t('submission.check'),
            icon: 'refresh',
            isLoading: shouldCheck,
            isDisabled: !isOnline,
            onPress: () => setHasCheckFailed(false),
          }}
        />
      )}
    </ScreenScrollView>
  );
}
