import { render, screen } from '@testing-library/react-native';

import { CompactText, Text } from './Text';

test('body text scales without a limit', () => {
  render(<Text>Price</Text>);

  expect(screen.getByText('Price').props.maxFontSizeMultiplier).toBeUndefined();
});

test.each([
  ['body', 1.4],
  ['title', 1.4],
  ['display', 1.25],
] as const)('compact %s text scales up to %d', (variant, expectedScale) => {
  render(
    <CompactText>
      <Text variant={variant}>Price</Text>
    </CompactText>,
  );

  expect(screen.getByText('Price')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
