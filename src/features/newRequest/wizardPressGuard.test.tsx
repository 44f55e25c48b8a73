import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openDraft } from '@/testing/requestForm';

jest.unmock('@/components/usePressGuard');

test('Post request is disabled when it replaces Next', async () => {
  await openDraft('where');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled());

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByRole('button', { name: 'Post request' })).toBeDisabled();
});
