import type { ClientRequest } from '@/api';
import { WINDOW_PRESETS } from '@/features/newRequest/schedule';

const MIN_WIDE_WINDOW_MINUTES = 180;

export type Tip = 'widerWindow' | 'photo' | 'eitherPlace' | 'anotherDay' | 'nearestTown';

type TipInput = Pick<
  ClientRequest,
  'notifiedCount' | 'timeFrom' | 'timeTo' | 'photos' | 'placePreference'
>;

type RequestWindow = Pick<ClientRequest, 'timeFrom' | 'timeTo'>;

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns the changes that raise the probability of an offer on `request`. */
export function listTips(request: TipInput): Tip[] {
  if (request.notifiedCount === 0) return ['nearestTown'];
  const tips: Tip[] = [];
  const windowMinutes = getMinuteOfDay(request.timeTo) - getMinuteOfDay(request.timeFrom);
  tips.push(windowMinutes < MIN_WIDE_WINDOW_MINUTES ? 'widerWindow' : 'anotherDay');
  if (request.photos.length === 0) tips.push('photo');
  if (request.placePreference !== 'either') tips.push('eitherPlace');
  return tips;
}

/** Extends the window to cover the whole day's preset. */
export function widenWindow({ timeFrom, timeTo }: RequestWindow): RequestWindow {
  const { anyTime } = WINDOW_PRESETS;
  return {
    timeFrom: timeFrom < anyTime.timeFrom ? timeFrom : anyTime.timeFrom,
    timeTo: timeTo > anyTime.timeTo ? timeTo : anyTime.timeTo,
  };
}
