import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { PersonName } from './PersonName';

test.each([
  ['Sofia Nikolaou', 1.8],
  ['Ελένη Παπαδημητρακοπούλου-Χατζή', 26 / 19],
  ['A'.repeat(40), 1],
])('the largest font scale of "%s" is %d', (name, expectedScale) => {
  renderComponent(<PersonName name={name} variant="heading" />);

  expect(screen.getByText(name)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
