import type { AppointmentDetail, ReceivedOffer } from '@/api/generated';
import { createRequestWithOffers, THREE_OFFERS } from '@/testing/offers';

import { expect, test } from './support/fixtures';

test('acceptance check 6: accepting an offer', async ({ app, otherApp, testApi }) => {
  const { client, professionals } = await createRequestWithOffers(testApi, THREE_OFFERS);
  await app.open('/', client);
  await app.getButton(/3 offers from €40/).click();

  await app.getButton('Accept offer from Sofia Nikolaou').click();
  await app.getButton('Book for €40').click();
  await expect(app.getText('You’re booked')).toBeVisible();
  await app.getButton('Done').click();

  await app.getButton('Earlier requests').click();
  await app.getButton(/Booked.*Sofia Nikolaou/).click();
  await expect(app.getText('Accepted')).toHaveCount(1);
  await expect(app.getText('Declined')).toHaveCount(2);
  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await app.openTab('Calendar');
  await expect(app.getButton(/11:00.*Cut.*Sofia/)).toBeVisible();
  await otherApp.open('/professional/calendar', professionals[1]);
  await expect(otherApp.getButton(/11:00.*Cut.*Eleni/)).toBeVisible();
});

test('acceptance check 8: double acceptance', async ({ app, otherApp, testApi }) => {
  const { client, path, offers } = await createRequestWithOffers(testApi, THREE_OFFERS);
  await app.open(path, client);
  await app.getButton('Accept offer from Nikos Pappas').click();
  await otherApp.open(path, await testApi.signIn(client.user.email));
  await otherApp.getButton('Accept offer from Sofia Nikolaou').click();

  await otherApp.getButton('Book for €40').click();

  await expect(otherApp.getText('You’re booked')).toBeVisible();
  await expect(app.getText('This request has already been booked or cancelled.')).toBeVisible();
  const receivedOffers = await testApi.listItems<ReceivedOffer>(client, `/v1${path}/offers`);
  expect(receivedOffers.map(({ status }) => status)).toEqual(['declined', 'accepted', 'declined']);
  const appointments = await testApi.listItems<AppointmentDetail>(client, '/v1/appointments');
  expect(appointments.map(({ offerId }) => offerId)).toEqual([offers[1].id]);
});

test('acceptance check 11: offline', async ({ app, page, testApi }) => {
  const { client } = await createRequestWithOffers(testApi, []);
  await app.open('/', client);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Filolaou 84'));

  await app.goOffline();
  await page.reload();
  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getButton(/Cut.*No offers yet/)).toBeVisible();
  await app.getButton('Post a request').click();

  await expect(app.getText(/You can post once you’re connected again/)).toBeVisible();
  await expect(page).toHaveURL('/client/requests');
});

test('a double tap on Accept leaves the confirmation open', async ({ app, page, testApi }) => {
  const { client, path } = await createRequestWithOffers(testApi, [{ displayName: 'Sofia' }]);
  await app.open(path, client);
  await app.getButton('Accept offer from Sofia').click({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await app.getButton('Accept offer from Sofia').click();
  await page.clock.runFor(250);

  await app.getButton('Book for €40').click({ force: true });

  await page.clock.resume();
  await app.getButton('Not now').click();
  expect(await testApi.listItems(client, '/v1/appointments')).toEqual([]);
});
