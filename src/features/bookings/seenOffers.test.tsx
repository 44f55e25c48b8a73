import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { createRequestWithOffers } from '@/testing/offers';
import { renderApp, testApi } from '@/testing/renderApp';

test('opening a request clears the count of its new offers on the home screen', async () => {
  const { client } = await createRequestWithOffers(testApi, [{ displayName: 'Sofia Nikolaou' }]);
  await renderApp({ actor: client });
  await screen.findByText('1 new');

  await pressButton(/1 offer/);

  await waitFor(() =>
    expect(screen.queryByText('1 new', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});
