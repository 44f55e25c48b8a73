import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { replaceResponses } from '@/testing/faults';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

async function openLicence() {
  const actor = await testApi.createProfessional({ verification: 'pending' });
  await renderApp({ path: '/profile/documents', actor });
  await pressButton(/^Licence/);
}

function getFirstPage() {
  return screen.UNSAFE_getAllByType(Image).find(({ props }) => props.source.uri?.endsWith('/1'));
}

test('a PDF opens in the app as pages', async () => {
  await openLicence();

  expect(await screen.findByText('Page 1 of 2')).toBeVisible();
});

test('a page stays out of the disk cache', async () => {
  await openLicence();
  await screen.findByText('Page 1 of 2');

  expect(getFirstPage().props.cachePolicy).toBe('memory');
});

test('a page that fails to load offers a retry', async () => {
  await openLicence();
  await screen.findByText('Page 1 of 2');

  act(() => getFirstPage().props.onError());

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('an unreadable PDF is explained', async () => {
  replaceResponses('GET /v1/uploads/*/pages', { code: 'unreadable_document', fields: {} }, 422);

  await openLicence();

  expect(await screen.findByText(/We can’t show this PDF/)).toBeVisible();
});
