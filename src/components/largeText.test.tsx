import { screen } from '@testing-library/react-native';

import { setFontScale } from '@/testing/fontScale';
import { renderComponent } from '@/testing/renderComponent';

import { Button } from './Button';
import { ListRow } from './ListRow';

describe.each([
  ['a button', <Button key="button" icon="plus" label="Add" onPress={jest.fn()} />],
  ['a list row', <ListRow key="row" icon="plus" label="Add" onPress={jest.fn()} />],
])('%s', (_name, element) => {
  test('has its icon at the default font scale', () => {
    renderComponent(element);

    expect(screen.UNSAFE_queryAllByProps({ name: 'plus' })).not.toEqual([]);
  });

  test('omits its icon at a font scale of 2', () => {
    setFontScale(2);

    renderComponent(element);

    expect(screen.UNSAFE_queryAllByProps({ name: 'plus' })).toEqual([]);
  });
});

test.each([1, 2])('a list row shows its value once at a font scale of %d', (fontScale) => {
  setFontScale(fontScale);

  renderComponent(<ListRow label="Language" value="English" onPress={jest.fn()} />);

  expect(screen.getByText('English')).toBeVisible();
});
