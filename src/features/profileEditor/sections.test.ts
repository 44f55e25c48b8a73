import type { VerificationStep } from '@/api';

import { findNextSection, listMissingSections, type RequiredSection } from './sections';

test('both documents count as one section', () => {
  expect(listMissingSections({ missingSteps: ['bio', 'id', 'licence'] })).toEqual([
    'about',
    'documents',
  ]);
});

test.each<[RequiredSection, VerificationStep[], RequiredSection | undefined]>([
  ['about', ['area', 'id'], 'area'],
  ['services', ['bio', 'licence'], 'documents'],
  ['documents', ['services', 'area'], 'services'],
  ['documents', ['licence'], undefined],
  ['area', [], undefined],
])('after %s with %j missing, the next section is %s', (currentSection, missingSteps, expected) => {
  expect(findNextSection({ missingSteps }, currentSection)).toBe(expected);
});
