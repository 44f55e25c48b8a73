import type { SentOffer } from '@/api/generated';

import { expect, test } from './support/fixtures';

const CLIENT_PHONE = /691\s?234\s?5678/;

test('acceptance check 4: unverified professional', async ({ app, page, testApi }) => {
  await testApi.createRequest(await testApi.createClient());
  const professional = await testApi.createProfessional({ verification: 'pending' });

  await app.open('/professional/nearby', professional);

  await expect(app.getText('Your account is awaiting verification')).toBeVisible();
  await expect(page.getByTestId(/^request-/)).toHaveCount(0);
});

test('acceptance check 5: offer validation', async ({ app, testApi }) => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await app.open(`/nearby/${request.id}/offer`, professional);

  await app.getField('Price in euros').fill('2');
  await app.getField('Duration in minutes').fill('7');
  await app.getButton('Send offer').click();

  await expect(app.getText('Enter a price from €5 to €2,000.')).toBeVisible();
  await expect(app.getText('Enter 15 to 480 minutes, in steps of 5.')).toBeVisible();
  expect(await testApi.listItems(professional, '/v1/offers')).toEqual([]);
});

test('acceptance check 7: contact details', async ({ app, otherApp, testApi }) => {
  const client = await testApi.createClient({ phone: '+306912345678' });
  const accepted = await testApi.createProfessional();
  const declined = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  await testApi.createOffer(declined, request);
  await testApi.acceptOffer(client, await testApi.createOffer(accepted, request));

  await app.open(`/nearby/${request.id}`, declined);
  await expect(app.getText('The client chose another offer')).toBeVisible();
  await expect(app.page.getByText(client.user.email)).toHaveCount(0);
  await expect(app.page.getByText(CLIENT_PHONE)).toHaveCount(0);

  await otherApp.open(`/nearby/${request.id}`, accepted);
  await otherApp.getButton('View appointment').click();
  await expect(otherApp.getText(client.user.email)).toBeVisible();
  await expect(otherApp.getText(CLIENT_PHONE)).toBeVisible();
});

test('a repeat offer takes two taps from Nearby', async ({ app, page, testApi }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const lastTerms = { priceCents: 2200, durationMin: 30 };
  await testApi.createOffer(professional, await testApi.createRequest(client), lastTerms);
  const request = await testApi.createRequest(client);
  await app.open('/professional/nearby', professional);
  const card = page.getByTestId(`request-${request.id}`);

  await card.getByRole('button', { name: 'Make offer' }).click();
  await app.getButton('Send offer').click();

  await expect(card.getByText('Your offer: €22')).toBeVisible();
  const [offer] = await testApi.listItems<SentOffer>(professional, '/v1/offers');
  expect(offer).toMatchObject({ requestId: request.id, ...lastTerms });
});

test('an edited offer shows its new terms', async ({ app, page, testApi }) => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await testApi.createOffer(professional, request);
  await app.open(`/nearby/${request.id}`, professional);

  await app.getButton('Edit offer').click();
  await app.getField('Price in euros').fill('45,50');
  await app.getField('Duration in minutes').fill('65');
  await app.getButton('All times').click();
  await page.getByRole('dialog').getByRole('radio', { name: '11:30' }).click();
  await app.getButton('Save changes').click();

  await expect(app.getText('Tomorrow, 11:30–12:35')).toBeVisible();
  await expect(app.getText('€45.50')).toBeVisible();
});

test('a withdrawn offer can be made again', async ({ app, testApi }) => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await testApi.createOffer(professional, request);
  await app.open(`/nearby/${request.id}`, professional);

  await app.getButton('Withdraw').click();
  await app.getButton('Withdraw offer').click();

  await expect(app.getText('You withdrew this offer')).toBeVisible();
  await expect(app.getButton('Make offer')).toBeVisible();
});

test('sending an offer offline is blocked with a toast', async ({ app, testApi }) => {
  const request = await testApi.createRequest(await testApi.createClient());
  await app.open(`/nearby/${request.id}/offer`, await testApi.createProfessional());
  await app.getField('Price in euros').fill('30');
  await app.goOffline();
  await expect(app.getText('Offline')).toBeVisible();

  await app.getButton('Send offer').click();

  await expect(app.getText('You’re offline. Connect to send or change an offer.')).toBeVisible();
  await expect(app.getField('Price in euros')).toHaveValue('30');
});

test('a start that daylight saving skips gets a field error', async ({ app, page, testApi }) => {
  const { user } = await testApi.createProfessional();
  await testApi.setClock('2027-03-20T10:00:00Z');
  const professional = await testApi.signIn(user.email);
  const client = await testApi.createClient();
  const request = await testApi.createRequest(client, { date: '2027-03-28' });
  await app.open(`/nearby/${request.id}/offer`, professional);

  await app.getButton('All times').click();
  await app.getButton('Another time').click();
  await page.getByTestId('date-time-input').fill('03:30');
  await app.getButton('Done').click();

  await expect(app.getText(/That time doesn’t exist that day/)).toBeVisible();
});
