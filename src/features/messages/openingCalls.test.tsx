import { screen, waitFor } from '@testing-library/react-native';

import { createPair } from '@/testing/conversations';
import { recordRequests } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';

test('opening an unread conversation that is cached reads its history once', async () => {
  const { client, professional, send } = await createPair(testApi);
  await send(professional, 'Is it dyed?');
  const historyRequests = recordRequests('GET /v1/conversations/*/messages');
  await renderApp({ path: '/client/messages', actor: client });
  await waitFor(() => expect(historyRequests).toHaveLength(1));
  await waitForQueries();
  const listRequests = recordRequests('GET /v1/conversations');

  await pressButton(/Is it dyed/);

  await screen.findByPlaceholderText('Message');
  // The read receipt refetches the list and the history together.
  await waitFor(() => expect(listRequests).toHaveLength(1));
  await waitForQueries();
  expect(historyRequests).toHaveLength(2);
});
