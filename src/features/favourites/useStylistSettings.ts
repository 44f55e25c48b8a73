import { api, useSettingsWrite } from '@/api';
import { useAppDispatch } from '@/store';

import { useStylist } from './useStylists';

type StylistSettings = { isFavourite: boolean; reminderWeekCount: ReminderWeekCount | null };

export const REMINDER_WEEK_COUNTS = [4, 6, 8] as const;
type ReminderWeekCount = (typeof REMINDER_WEEK_COUNTS)[number];

/** The heart and the reminder, which change at once and are saved in order. */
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

  function sendChange({ isFavourite, reminderWeekCount: weekCount }: Partial<StylistSettings>) {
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
    send: async (changes) => {
      await sendChange(changes);
      // Awaited in place of a cache rule, so that the control never shows its old value again.
      await dispatch(api.util.getRunningQueryThunk('listStylistPages', undefined));
      await dispatch(
        api.endpoints.listStylistPages.initiate(undefined, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
    },
  });
}
