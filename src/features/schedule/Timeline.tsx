import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import type { GapEntry, ScheduleDay, Travel } from '@/api';
import { CompactText, Icon, Text } from '@/components';
import { useFormatters } from '@/i18n';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@/utils/time';
import { useNow } from '@/utils/useNow';

import { AppointmentBlock, BusyPeriodBlock, GapBlock } from './TimelineBlocks';
import {
  buildTimelineRows,
  isAllDay,
  listHourMarks,
  overlapsBusyPeriod,
  type Entry,
  type TimelineRow,
} from './timelineRows';
import { useTimeZone } from './useTimeZone';

const HOUR_HEIGHT = 66;
/** An hour's label is hidden while the current time's label would cover it. */
const NOW_CLEARANCE_MS = 15 * MS_PER_MINUTE;

function getOffset({ start, end }: TimelineRow, timestamp: number): DimensionValue {
  return `${(100 * (timestamp - start)) / (end - start)}%`;
}

/** Returns the least distance of the current time from the top, or 0 if `day` does not show it. */
export function getNowOffset(day: ScheduleDay, now: Date): number {
  const rows = buildTimelineRows(day, now);
  const isShown = rows.some(({ start, end }) => start <= now.getTime() && now.getTime() < end);
  return rows[0] && isShown ? ((now.getTime() - rows[0].start) / MS_PER_HOUR) * HOUR_HEIGHT : 0;
}

function TravelLabel({ travel }: { travel: Travel }): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDuration } = useFormatters();
  const { isReachable } = travel;
  const color = isReachable ? 'textSecondary' : 'warning';
  const values = {
    duration: formatDuration(travel.durationMin),
    available: formatDuration(travel.availableMin),
  };
  return (
    <View className="flex-row items-center gap-1.5 self-start bg-background px-2.5 py-0.5">
      <Icon isInline name={isReachable ? 'car-outline' : 'alert-outline'} size={15} color={color} />
      <Text variant="captionBold" color={color} className="shrink">
        {t(isReachable ? 'timeline.travel' : 'timeline.tightTravel', values)}
      </Text>
    </View>
  );
}

type RowFrameProps = { row: TimelineRow; now: number; children: ReactNode };

/** The hour marks are placed by percentage, so they stay correct in a row that has grown. */
function RowFrame({ row, now, children }: RowFrameProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTime } = useFormatters();
  const timeZone = useTimeZone();
  const nowText = formatTime(new Date(now), timeZone);
  return (
    <View style={{ minHeight: ((row.end - row.start) / MS_PER_HOUR) * HOUR_HEIGHT }}>
      <CompactText>
        {listHourMarks(row).map((mark) => (
          <View
            key={mark}
            aria-hidden
            className="absolute inset-x-0 -mt-3 h-6 flex-row items-center"
            style={{ top: getOffset(row, mark) }}
          >
            <Text variant="caption" color="textSecondary" className="w-[50px]">
              {Math.abs(mark - now) >= NOW_CLEARANCE_MS && formatTime(new Date(mark), timeZone)}
            </Text>
            <View className="h-px flex-1 bg-outline" />
          </View>
        ))}
        {now >= row.marksStart && now < row.end && (
          <View
            className="absolute inset-x-0 -mt-3 h-6 flex-row items-center"
            style={{ top: getOffset(row, now) }}
          >
            <Text
              variant="captionBold"
              color="error"
              aria-label={t('timeline.now', { time: nowText })}
              className="min-w-[42px]"
            >
              {nowText}
            </Text>
            <View className="h-2 w-2 rounded-full bg-error" />
            <View className="h-0.5 flex-1 bg-error" />
          </View>
        )}
      </CompactText>
      <View className="ml-[54px] grow justify-end">{children}</View>
    </View>
  );
}

function getTravel(entry: Entry | null | undefined): Travel | null {
  return entry && entry.kind !== 'gap' ? entry.travel : null;
}

type TimelineProps = { day: ScheduleDay; onGapPress: (gap: GapEntry) => void };

export function Timeline({ day, onGapPress }: TimelineProps): ReactElement {
  const now = useNow();
  const rows = buildTimelineRows(day, now);

  function renderBlock(entry: Entry): ReactElement {
    if (entry.kind === 'gap') return <GapBlock gap={entry} onPress={() => onGapPress(entry)} />;
    if (entry.kind === 'busy_period') return <BusyPeriodBlock period={entry} date={day.date} />;
    const hasOverlap = overlapsBusyPeriod(entry, day) && new Date(entry.start) > now;
    return <AppointmentBlock appointment={entry} hasOverlap={hasOverlap} />;
  }

  return (
    <View className="gap-3">
      {day.entries
        .filter((entry) => isAllDay(entry, day))
        .map((entry, index) => (
          <View key={index}>{renderBlock(entry)}</View>
        ))}
      {rows.length > 0 && (
        <View className="pt-2">
          {rows.map((row, index) => {
            // The travel to an entry is drawn at the end of the row before it.
            const travel = getTravel(rows[index + 1]?.entry);
            return (
              <RowFrame key={index} row={row} now={now.getTime()}>
                {row.entry && renderBlock(row.entry)}
                {travel && <TravelLabel travel={travel} />}
              </RowFrame>
            );
          })}
        </View>
      )}
    </View>
  );
}
