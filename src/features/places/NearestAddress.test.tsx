import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/testing/renderComponent';

import { NearestAddress } from './NearestAddress';

const POSITION = { lat: 52.354, lng: 4.903 };

jest.mock('./usePinLocation', () => ({
  usePinLocation: () => ({ nearestAddress: 'Kamstraat 12, 1074 ZX Amsterdam' }),
}));

test('a press selects the nearest address', () => {
  const onSelect = jest.fn();
  renderComponent(<NearestAddress position={POSITION} addressText="" onSelect={onSelect} />);

  fireEvent.press(screen.getByRole('button', { name: /^Kamstraat 12/ }));

  expect(onSelect).toHaveBeenCalledWith('Kamstraat 12, 1074 ZX Amsterdam');
});

test('the house that is already entered is not suggested', () => {
  renderComponent(
    <NearestAddress position={POSITION} addressText="Kamstraat 12-2" onSelect={jest.fn()} />,
  );

  expect(screen.queryByRole('button')).toBeNull();
});
