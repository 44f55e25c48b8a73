import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { delayRoute, replaceResponses } from '@/testing/faults';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { createRequest } from '@/testing/writeCases';

const UPDATE_ROUTE = 'PATCH /v1/requests/*';
const NOTE = 'It was bleached in May.';

test('a note that is rejected after its screen has closed is restored', async () => {
  const { client, professional, request } = await createRequest();
  await testApi.createOffer(professional, request);
  const openForm = () => act(() => router.push(`/requests/${request.id}/edit`));
  replaceResponses(UPDATE_ROUTE, { code: 'invalid_input', fields: { notes: 'too_long' } }, 422);
  const { release, requests } = delayRoute(UPDATE_ROUTE);
  await renderApp({ path: '/client/calendar', actor: client });
  openForm();
  await enterText('Note', NOTE);
  await pressButton('Add to request');
  await waitFor(() => expect(requests).toHaveLength(1));
  act(() => router.back());
  release();
  await screen.findByText('Add to request: not completed');

  openForm();

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('a note is added after one that another device added while the form was open', async () => {
  const { client, professional, request } = await createRequest();
  const path = `/v1/requests/${request.id}`;
  await testApi.createOffer(professional, request);
  await renderApp({ path: `/requests/${request.id}/edit`, actor: client });
  await enterText('Note', NOTE);
  await testApi.send(client, 'PATCH', path, { notes: ['Ring twice.'] });
  await screen.findByText('Ring twice.');

  await pressButton('Add to request');

  await screen.findByText('Your request is updated.');
  expect(await testApi.send(client, 'GET', path)).toMatchObject({ notes: ['Ring twice.', NOTE] });
});

test('the form of a request with offers is titled after its action', async () => {
  const { client, professional, request } = await createRequest();
  await testApi.createOffer(professional, request);

  await renderApp({ path: `/requests/${request.id}/edit`, actor: client });

  expect(await screen.findByRole('heading', { name: 'Add a note or photos' })).toBeOnTheScreen();
});
