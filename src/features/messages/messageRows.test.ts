import type { ConversationDetail, MessageDetail, Role } from '@/api';

import { buildMessageRows } from './messageRows';

type Entry = [sender: Role, athensTime: string];

/** Takes and returns the entries oldest first, as the client sees them. */
function buildRows(entries: Entry[], seen: Partial<ConversationDetail> = {}) {
  const messages = entries.map(
    ([senderRole, time], index) =>
      ({
        sequence: index + 1,
        senderRole,
        line: null,
        createdAt: `2027-01-${time}+02:00`,
      }) as MessageDetail,
  );
  const conversation = { country: 'GR', seenSequence: 0, ...seen } as ConversationDetail;
  return buildMessageRows({ conversation, messages: messages.reverse() }, 'client').reverse();
}

test('a day starts at midnight in the request’s country', () => {
  const rows = buildRows([
    ['client', '11T23:58'],
    ['client', '11T23:59'],
    ['client', '12T00:01'],
  ]);

  expect(rows.map((row) => row.dayHeading)).toEqual(['2027-01-11', null, '2027-01-12']);
});

test('a group ends after 5 minutes or at another sender', () => {
  const rows = buildRows([
    ['professional', '11T10:00'],
    ['professional', '11T10:05'],
    ['professional', '11T10:11'],
    ['client', '11T10:11'],
  ]);

  expect(rows.map((row) => row.continuesGroup)).toEqual([false, true, false, false]);
});

test.each([
  [1, 'sent', '10:01'],
  [2, 'seen', '10:42'],
])('read up to %i, the newest own message is %s at %s', (seenSequence, footer, time) => {
  const rows = buildRows(
    [
      ['client', '11T10:00'],
      ['client', '11T10:01'],
    ],
    { seenSequence, seenAt: '2027-01-11T10:42+02:00' },
  );

  expect(rows[1]).toMatchObject({ footer, time });
});
