import { screen } from '@testing-library/react-native';

import type { SignedIn } from '@/api';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

let client: SignedIn;
let professional: SignedIn;
let path: string;

beforeAll(async () => {
  client = await testApi.createClient();
  professional = await testApi.createProfessional();
  path = `/professionals/${professional.user.id}`;
  const { id: uploadId } = await testApi.upload(professional, 'portfolio');
  await testApi.send(professional, 'POST', '/v1/me/portfolio', { uploadId, caption: 'Copper' });
});

test('a client can report the photo in the viewer', async () => {
  await renderApp({ actor: client, path });
  await pressButton('Photo 1 of 1');

  await pressButton('Report photo');

  expect(await screen.findByText('Report this photo')).toBeOnTheScreen();
});

test('a professional cannot report their own photo', async () => {
  await renderApp({ actor: professional, path });

  await pressButton('Photo 1 of 1');

  await screen.findByText('Copper');
  expect(screen.queryByLabelText('Report photo')).toBeNull();
});

test('a professional’s own profile has no overflow menu', async () => {
  await renderApp({ actor: professional, path });

  await screen.findByText('Colourist for eleven years.');

  expect(screen.queryByLabelText('More options')).toBeNull();
});

test('a client blocks the professional from the menu', async () => {
  const blocker = await testApi.createClient();
  await renderApp({ actor: blocker, path });
  await pressButton('More options');
  await pressButton('Block this stylist');

  await pressButton('Block');

  await screen.findByText('No requests yet');
  expect(await testApi.listItems(blocker, '/v1/me/blocks')).toMatchObject([
    { displayName: 'Sofia Nikolaou' },
  ]);
});

test('a profile opened from an offer can accept it', async () => {
  const request = await testApi.createRequest(client);
  await testApi.createOffer(professional, request);
  await renderApp({ actor: client, path: `${path}?requestId=${request.id}` });
  await pressButton('Accept offer from Sofia Nikolaou');

  await pressButton('Book for €40');

  expect(await screen.findByText('You’re booked')).toBeVisible();
});

test('a profile opened from an offer shows the offer that replaces it', async () => {
  const request = await testApi.createRequest(client, { timeFrom: '12:00' });
  const offer = await testApi.createOffer(professional, request);
  await renderApp({ actor: client, path: `${path}?requestId=${request.id}` });
  await screen.findByText('€40');

  await testApi.send(professional, 'POST', `/v1/offers/${offer.id}/withdraw`);
  await testApi.createOffer(professional, request, { priceCents: 3500 });

  expect(await screen.findByText('€35')).toBeVisible();
});

test('an unverified professional’s profile is unavailable to a client', async () => {
  const { user } = await testApi.createProfessional({ verification: 'unsubmitted' });

  await renderApp({ actor: client, path: `/professionals/${user.id}` });

  expect(await screen.findByText('No longer available')).toBeVisible();
});

test.each([
  ['its caption', () => screen.findByText('Copper')],
  ['a Report button', () => screen.findByLabelText('Report photo')],
])('a photo opened from an offer has %s', async (_name, findElement) => {
  const request = await testApi.createRequest(client);
  await testApi.createOffer(professional, request, { time: '13:00' });
  await renderApp({ actor: client, path: `/requests/${request.id}` });

  await pressButton('Photo 1 of 1');

  expect(await findElement()).toBeOnTheScreen();
});
