import { api, useSettingsWrite } from '@/api';
import { useAppDispatch, type AppThunk } from '@/store';

import { useStylist } from './useStylists';

type StylistSettings = { isFavourite: boolean; reminderWeekCount: ReminderWeekCount | null };

export const REMINDER_WEEK_COUNTS = [4, 6, 8] as const;
type ReminderWeekCount = (typeof REMINDER_WEEK_COUNTS)[number];

function refetchStylists(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // `initiate` would join a running request, whose response can precede the change.
    await dispatch(api.util.getRunningQueryThunk('listStylistPages', undefined));
    await dispatch(
      api.endpoints.listStylistPages.initiate(undefined, { forceRefetch: true, subscribe: false }),
    );
  };
}

/** The favourite flag and the reminder. A change is shown at once, and changes are sent in order. */
export function useStylistSettings(
  professionalId: string,
  label: string,
): [settings: StylistSettings, saveChanges: (changes: Partial<StylistSettings>) => Promise<void>] {
  const dispatch = useAppDispatch();
  const stylist = useStylist(professionalId);
  const [addFavourite] = api.useAddFavouriteMutation();
  const [removeFavourite] = api.useRemoveFavouriteMutation();
  const [setReminder] = api.useSetRebookingReminderMutation();
  const [removeReminder] = api.useRemoveRebookingReminderMutation();

  function sendChange(changes: Partial<StylistSettings>): Promise<unknown> {
    const { isFavourite, reminderWeekCount: weekCount } = changes;
    if (isFavourite !== undefined) {
      return (isFavourite ? addFavourite : removeFavourite)({ professionalId }).unwrap();
    }
    return weekCount
      ? setReminder({ professionalId, reminderInput: { weekCount } }).unwrap()
      : removeReminder({ professionalId }).unwrap();
  }

  return useSettingsWrite<StylistSettings>({
    label,
    queueName: `stylist:${professionalId}`,
    savedValues: {
      isFavourite: stylist?.isFavourite ?? false,
      reminderWeekCount:
        REMINDER_WEEK_COUNTS.find((count) => count === stylist?.reminder?.weekCount) ?? null,
    },
    // The refetch is awaited in place of a cache rule, so that the control never shows a stale
    // value. It also follows an error, since the server may have applied a change without replying.
    send: (changes) => sendChange(changes).finally(() => dispatch(refetchStylists())),
  });
}
