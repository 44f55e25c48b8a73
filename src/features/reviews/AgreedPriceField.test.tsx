import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { AgreedPriceField } from './AgreedPriceField';

test.each([
  [null, 'Yes, €40', true],
  [true, 'No, it cost more', false],
  [false, 'No, it cost more', null],
])('with the answer %p, pressing "%s" gives %p', (value, name, expectedValue) => {
  const onChange = jest.fn();
  renderComponent(<AgreedPriceField priceCents={4000} value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name }));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
