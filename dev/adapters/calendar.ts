import { randomUUID } from 'expo-crypto';

import type { CalendarAdapter, CalendarEvent } from '@/adapters';

import { downloadBlob } from './downloadBlob';

function formatUtcTimestamp(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function serializeEvent(event: CalendarEvent): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Koupe//Preview//EN',
    `X-WR-TIMEZONE:${event.timeZone}`,
    'BEGIN:VEVENT',
    `UID:${randomUUID()}`,
    `DTSTAMP:${formatUtcTimestamp(new Date())}`,
    `DTSTART:${formatUtcTimestamp(event.start)}`,
    `DTEND:${formatUtcTimestamp(event.end)}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    `DESCRIPTION:${escapeText(event.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

export const calendar: CalendarAdapter = {
  async addEvent(event) {
    downloadBlob(new Blob([serializeEvent(event)], { type: 'text/calendar' }), 'appointment.ics');
    return 'saved';
  },
};
