import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { openDraft } from '@/testing/requestForm';

const addListener = jest.spyOn(BackHandler, 'addEventListener');

function pressBackButton() {
  act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
}

test('the back button returns to the previous step of the request form', async () => {
  await openDraft('where');

  pressBackButton();

  expect(screen.getByText('When suits you?')).toBeVisible();
});

test('the request form removes its back handler while another screen is open', async () => {
  await openDraft('where');
  const removeListener = jest.spyOn(addListener.mock.results.at(-1)?.value, 'remove');

  act(() => router.push('/inbox'));

  await waitFor(() => expect(removeListener).toHaveBeenCalled());
});

test('the back button closes a dialog', async () => {
  await renderApp({ path: '/account/delete', actor: await testApi.createClient() });
  await pressButton('Delete my account');
  await screen.findByText('Delete for good');

  pressBackButton();

  await waitFor(() => expect(screen.queryByText('Delete for good')).not.toBeOnTheScreen());
});
