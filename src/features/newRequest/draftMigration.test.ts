import { V1_DRAFT } from '@/testing/v1Draft';

import { migrateDraft } from './draftMigration';

test('a version 1 draft keeps every value', () => {
  const { position, addressText, addressDetails, lastSubmission, ...values } = V1_DRAFT;

  expect(migrateDraft(V1_DRAFT)).toMatchObject({
    ...values,
    location: { pin: position, addressText, addressDetails },
    submission: lastSubmission,
  });
});

test('a version 1 draft without a position has no pin', () => {
  expect(migrateDraft({ ...V1_DRAFT, position: null }).location.pin).toBeNull();
});

test('a version 1 window that ends at midnight ends at 23:59', () => {
  expect(migrateDraft({ ...V1_DRAFT, timeTo: '00:00' }).timeTo).toBe('23:59');
});

test('a current draft is unchanged', () => {
  const draft = migrateDraft(V1_DRAFT);

  expect(migrateDraft(draft)).toBe(draft);
});
