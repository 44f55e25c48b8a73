import type { MessageDetail, Role } from '@/api';
import type { MessageHistory } from '@/api/messageHistory';
import { MS_PER_MINUTE, TIME_ZONES, toWallClock } from '@/utils/time';

const MAX_GROUP_GAP_MS = 5 * MS_PER_MINUTE;

export type MessageRowModel = {
  message: MessageDetail;
  isOwn: boolean;
  /** The date above the first message of a day. */
  dayHeading: string | null;
  continuesGroup: boolean;
  /** The time below the last message of a group, and below the newest own one its status too. */
  footer: 'none' | 'time' | 'sent' | 'seen';
  time: string;
};

function areGrouped(older?: MessageDetail, newer?: MessageDetail): boolean {
  if (!older || !newer || older.line || newer.line) return false;
  const gapMs = Date.parse(newer.createdAt) - Date.parse(older.createdAt);
  return older.senderRole === newer.senderRole && gapMs <= MAX_GROUP_GAP_MS;
}

// Converting an instant is slow, and every new message builds all the rows again.
const wallClocks = new WeakMap<MessageDetail, { date: string; time: string }>();

function getWallClock(message: MessageDetail, timeZone: string): { date: string; time: string } {
  const wallClock = wallClocks.get(message) ?? toWallClock(message.createdAt, timeZone);
  wallClocks.set(message, wallClock);
  return wallClock;
}

/** Returns one row for each message, newest first. */
export function buildMessageRows(
  { conversation, messages }: MessageHistory,
  role: Role,
): MessageRowModel[] {
  const { country, seenSequence, seenAt } = conversation;
  const timeZone = TIME_ZONES[country];
  const newestOwn = messages.find(({ senderRole, line }) => senderRole === role && !line);
  return messages.map((message, index) => {
    const [newer, older] = [messages[index - 1], messages[index + 1]];
    const { date, time } = getWallClock(message, timeZone);
    const startsDay = !older || getWallClock(older, timeZone).date !== date;
    const row: MessageRowModel = {
      message,
      isOwn: message.senderRole === role,
      dayHeading: startsDay ? date : null,
      continuesGroup: !startsDay && areGrouped(older, message),
      footer: areGrouped(message, newer) ? 'none' : 'time',
      time,
    };
    if (message !== newestOwn) return row;
    if (!seenAt || message.sequence > seenSequence) return { ...row, footer: 'sent' };
    // A time of another day would be read as one of the message's day.
    const seen = toWallClock(seenAt, timeZone);
    return { ...row, footer: 'seen', time: seen.date === date ? seen.time : '' };
  });
}
