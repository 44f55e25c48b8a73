import { fireEvent, screen } from '@testing-library/react-native';

import { dropResponses } from '@/testing/faults';
import { renderApp, testApi } from '@/testing/renderApp';

test('a deletion whose response is lost is reported as done', async () => {
  await renderApp({ path: '/account/delete', actor: await testApi.createClient() });
  dropResponses('DELETE /v1/me');

  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});
