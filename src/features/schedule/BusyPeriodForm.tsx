import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  api,
  getErrorCode,
  useAction,
  useErrorToast,
  useFormWrite,
  useWrite,
  type BusyPeriodInput,
  type Overlaps,
} from '@/api';
import {
  ActionRow,
  Button,
  ConfirmDialog,
  ScreenFooter,
  ScreenScrollView,
  UnsavedChangesGuard,
} from '@/components';
import { useAppDispatch } from '@/store';
import { submitFailed } from '@/store/failedSubmits';
import { goBack } from '@/utils/navigation';

import { BusyPeriodFields } from './BusyPeriodFields';
import { createBusyPeriodSchema, type BusyPeriodFormApi } from './busyPeriodSchema';
import type { BusyPeriodValues, FormSettings } from './busyPeriodValues';
import { MoveDialog } from './MoveDialog';
import { useSaveBusyPeriod } from './useSaveBusyPeriod';
import { WithdrawalDialog } from './WithdrawalDialog';

const NO_OVERLAPS: Overlaps = { offers: [], appointments: [], busyPeriods: [] };

type BusyPeriodFormProps = {
  /** Undefined for a new period. */
  busyPeriodId?: string;
  initialValues: BusyPeriodValues;
  settings: FormSettings;
};

export function BusyPeriodForm({
  busyPeriodId,
  initialValues,
  settings,
}: BusyPeriodFormProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showErrorToast = useErrorToast();
  const saveBusyPeriod = useSaveBusyPeriod(busyPeriodId);
  const [deleteBusyPeriod] = api.useDeleteBusyPeriodMutation();
  const [getOverlaps] = api.useLazyGetOverlapsQuery();
  const [overlaps, setOverlaps] = useState(NO_OVERLAPS);
  const [dialog, setDialog] = useState<'withdrawal' | 'move' | 'deletion' | null>(null);
  const form: BusyPeriodFormApi = useForm({
    resolver: zodResolver(createBusyPeriodSchema(settings)),
    defaultValues: initialValues,
  });

  const saving = useFormWrite(form, {
    id: `busyPeriod:${busyPeriodId ?? 'new'}`,
    label: t('busyPeriod.add'),
    successMessage: t('busyPeriod.saved'),
    send: saveBusyPeriod,
    onSuccess: () => (overlaps.appointments.length > 0 ? setDialog('move') : goBack()),
  });

  const deletion = useWrite({
    label: t('busyPeriod.delete'),
    // The timeline shows the period until its week is refetched.
    successMessage: t('busyPeriod.deleted'),
    send: async (id: string) => {
      const { error } = await deleteBusyPeriod({ busyPeriodId: id });
      // After a lost response, the retry finds the period already deleted.
      if (error && getErrorCode(error) !== 'not_found') throw error;
    },
    onSuccess: goBack,
    onError: (error) => {
      setDialog(null);
      showErrorToast(error);
    },
  });

  // Also runs on confirming the withdrawal, since a client can accept an offer while the dialog is open.
  async function saveIfConfirmed({ start, end }: BusyPeriodInput): Promise<void> {
    const confirmedIds = dialog === 'withdrawal' ? overlaps.offers.map(({ id }) => id) : [];
    const result = await getOverlaps({ start, end }).unwrap();
    // The form can be discarded while `getOverlaps` runs.
    if (!navigation.isFocused()) return;
    const isConfirmed = result.offers.every(({ id }) => confirmedIds.includes(id));
    setOverlaps(result);
    setDialog(isConfirmed ? null : 'withdrawal');
    if (isConfirmed) void saving.run();
  }

  const [checkAndSave, isChecking] = useAction(
    form.handleSubmit(saveIfConfirmed, () => dispatch(submitFailed())),
  );
  const isSaving = saving.isRunning || saving.hasSucceeded;

  return (
    <>
      <ScreenScrollView>
        {/* The saved times must be those whose overlaps were checked. */}
        <View pointerEvents={isChecking || isSaving ? 'none' : 'auto'} className="gap-3">
          <BusyPeriodFields
            form={form}
            hasPremises={settings.premises !== null}
            busyPeriodId={busyPeriodId}
          />
          {busyPeriodId && (
            <ActionRow
              isDestructive
              icon="trash-can-outline"
              label={t('busyPeriod.delete')}
              onPress={() => setDialog('deletion')}
            />
          )}
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isLoading={isChecking || saving.isRunning}
          isDisabled={saving.hasSucceeded}
          onPress={checkAndSave}
          className="flex-1"
        />
      </ScreenFooter>
      {dialog === 'withdrawal' && (
        <WithdrawalDialog
          offers={overlaps.offers}
          isLoading={isChecking}
          onConfirm={checkAndSave}
          onDismiss={() => setDialog(null)}
        />
      )}
      {dialog === 'move' && <MoveDialog appointments={overlaps.appointments} onClose={goBack} />}
      {dialog === 'deletion' && busyPeriodId && (
        <ConfirmDialog
          isDestructive
          title={t('busyPeriod.deletionTitle')}
          message={t('busyPeriod.deletionMessage')}
          confirmLabel={t('busyPeriod.confirmDeletion')}
          isLoading={deletion.isRunning}
          onConfirm={() => deletion.run(busyPeriodId)}
          onDismiss={() => setDialog(null)}
        />
      )}
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty || isChecking}
        isSaving={isSaving || deletion.isRunning || deletion.hasSucceeded}
      />
    </>
  );
}
