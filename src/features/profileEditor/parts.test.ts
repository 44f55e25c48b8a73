import type { VerificationStep } from '@/api';

import { findNextPart, listMissingParts, type RequiredPart } from './parts';

test('both documents count as one part', () => {
  expect(listMissingParts({ missingSteps: ['bio', 'id', 'licence'] })).toEqual([
    'about',
    'documents',
  ]);
});

test.each<[RequiredPart, VerificationStep[], RequiredPart | undefined]>([
  ['about', ['area', 'id'], 'area'],
  ['services', ['bio', 'licence'], 'documents'],
  ['documents', ['services', 'area'], 'services'],
  ['documents', ['licence'], undefined],
  ['area', [], undefined],
])('after %s with %j missing, the next part is %s', (currentPart, missingSteps, expected) => {
  expect(findNextPart({ missingSteps }, currentPart)).toBe(expected);
});
