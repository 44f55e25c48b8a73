import { screen } from '@testing-library/react-native';

import type { OpenReport } from '@/api';
import { renderComponent } from '@/testing/renderComponent';

import { OpenReportCard } from './OpenReportCard';

const REPORT: OpenReport = {
  id: 'report',
  targetType: 'portfolio',
  targetId: 'image',
  content: null,
  originalText: null,
  earlierMessages: [],
  author: {
    id: 'author',
    role: 'professional',
    displayName: 'Sofia Nikolaou',
    language: 'el',
    isSuspended: false,
  },
  isAutomatic: false,
  reasonCode: null,
  reason: null,
  reportCount: 1,
  createdAt: '2027-01-11T08:00:00Z',
  actions: [],
};

test.each<[Partial<OpenReport>, string]>([
  [{ reasonCode: 'off_topic' }, 'Not about hair care'],
  [{ reasonCode: 'spam', reason: 'Sent twice.' }, 'Spam or a scam\nSent twice.'],
  [{ isAutomatic: true, reason: 'western union' }, 'Matches the word list'],
  [{ targetType: 'appointment', actions: ['approve'] }, 'Mark as handled'],
  [{ originalText: 'Call me.' }, 'Call me.'],
])('a report with %j shows %j', (overrides, expectedText) => {
  renderComponent(<OpenReportCard report={{ ...REPORT, ...overrides }} />, 'moderator');

  expect(screen.getByText(expectedText)).toBeVisible();
});
