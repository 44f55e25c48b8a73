import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { dropResponses } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

async function openDeletionDialog() {
  await renderApp({ path: '/account/delete', actor: await testApi.createClient() });
  await pressButton('Delete my account');
  await screen.findByRole('button', { name: 'Delete for good' });
}

test('deleting the account returns to the welcome screen', async () => {
  await openDeletionDialog();

  await pressButton('Delete for good');

  expect(await screen.findByText('Sign in or sign up')).toBeVisible();
});

test('a deletion whose response is lost is reported as done', async () => {
  await openDeletionDialog();
  dropResponses('DELETE /v1/me');

  await pressButton('Delete for good');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

describe('the open dialog', () => {
  test('hides the screen below from screen readers', async () => {
    await openDeletionDialog();

    expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
  });

  test('exposes the screen below again when it closes', async () => {
    await openDeletionDialog();

    fireEvent.press(screen.getByLabelText('Close dialog'));

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeVisible();
  });

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openDeletionDialog();

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
