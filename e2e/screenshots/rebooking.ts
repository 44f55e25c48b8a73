import type { AppointmentDetail, ClientRequest } from '@/api/generated';
import { createRequestWithOffers, THREE_OFFERS } from '@/testing/offers';

import { expect, test } from '../support/screenshotFixtures';

test('book again, as the client', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.signIn('client.gr@example.com');
  await app.open('/client/requests', client);
  await expect(page.getByTestId('next-appointment')).toBeVisible();
  await expect(
    page.getByRole('tab', { name: t('messages:tabWithUnread', { count: 2 }) }),
  ).toBeVisible();
  await capture('home');
  await app.getText(t('rebooking:stylists.title')).evaluate((title) => title.scrollIntoView());
  await capture('home-stylists');
  await app
    .getButton(new RegExp(`^${t('rebooking:bookAgain')}:`))
    .first()
    .click();
  await expect(app.getText(t('newRequest:when.title'))).toBeVisible();
  await capture('book-again');
  await app.getButton(t('close')).click();

  await app.getText(new RegExp(t('rebooking:invitation.declined.title', { name: '.+' }))).click();
  await capture('direct-declined');
  await app.getButton(t('rebooking:publish.action')).click();
  await capture('direct-publish');

  const past = await testApi.listItems<AppointmentDetail>(client, '/v1/appointments?period=past');
  await app.open(`/appointments/${past.find(({ review }) => review)?.id}`, client);
  await expect(app.getText(t('appointments:title')).first()).toBeVisible();
  await capture('rebooking-reminder');
  await app.open('/stylists', client);
  await expect(page.getByTestId('stylist-card').first()).toBeVisible();
  await capture('stylists');
  await page.getByTestId('stylist-card').first().getByRole('button').first().click();
  await capture('stylist-profile');
});

test('a direct request, as the professional', async ({ app, testApi, t, capture }) => {
  await app.open('/professional/nearby', await testApi.signIn('professional.gr@example.com'));
  await expect(app.getText(t('rebooking:onlyForYou'))).toBeVisible();
  await capture('nearby-direct');
  await app.getText(t('rebooking:onlyForYou')).click();
  await capture('direct-request');
  await app.getButton(t('rebooking:decline.action')).click();
  await capture('direct-decline');
});

test('correcting a request', async ({ app, testApi, t, capture }) => {
  const { client, path } = await createRequestWithOffers(testApi, [], {
    timeTo: '11:00',
    placePreference: 'client',
  });
  await app.open(path, client);
  await app.getText(t('rebooking:tips.photo.action')).scrollIntoViewIfNeeded();
  await capture('request-tips');
  await app.getButton(t('rebooking:edit.action')).click();
  await capture('request-edit');

  const priced = await createRequestWithOffers(testApi, THREE_OFFERS);
  await testApi.send(priced.client, 'PATCH', `/v1${priced.path}`, { notes: ['Bleached in May.'] });
  await app.open(`${priced.path}/edit`, priced.client);
  await expect(app.getText(t('rebooking:amend.hint'))).toBeVisible();
  await capture('request-amend');
});

test('posting again after a cancellation', async ({ app, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const { id } = await testApi.createAppointment(client, professional);
  await testApi.send(professional, 'POST', `/v1/appointments/${id}/cancel`, {});
  await app.open('/client/requests', client);
  await expect(app.getButton(t('rebooking:repost.action'))).toBeVisible();
  await capture('home-repost');
  const [request] = await testApi.listItems<ClientRequest>(client, '/v1/requests');
  await app.open(`/requests/${request.id}`, client);
  await expect(app.getText(t('rebooking:repost.message'))).toBeVisible();
  await capture('request-repost');
});
