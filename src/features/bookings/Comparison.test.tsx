import { fireEvent, screen } from '@testing-library/react-native';

import { setFontScale } from '@/testing/fontScale';
import { renderComponent } from '@/testing/renderComponent';
import { buildClientRequest, buildPublicProfile, buildReceivedOffer } from '@/testing/responses';

import { Comparison } from './Comparison';

jest.mock('expo-router', () => ({ useIsFocused: () => true, useScrollToTop: jest.fn() }));

const OFFERS = ['Anna', 'Maria'].map((displayName) =>
  buildReceivedOffer({ id: displayName, professional: buildPublicProfile({ displayName }) }),
);

test.each([
  ['side-by-side', 1],
  ['stacked', 2],
])('a %s comparison accepts the offer whose button is pressed', (_layout, fontScale) => {
  const onAccept = jest.fn();
  setFontScale(fontScale);
  renderComponent(
    <Comparison
      request={buildClientRequest()}
      offers={OFFERS}
      onAccept={onAccept}
      onRefresh={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Accept offer from Maria' }));

  expect(onAccept).toHaveBeenCalledWith(OFFERS[1]);
});
