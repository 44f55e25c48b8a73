import { readFileSync } from 'node:fs';

import type { RequestInput } from '@/api/generated';
import { PHOTO_PATHS, PREMISES, type TestApi } from '@/testing/TestApi';

import { expect, test } from '../support/screenshotFixtures';

// Outside the service areas of the demo data in Athens.
const PATRAS = { lat: 38.2466, lng: 21.7346 };
const PATRAS_AREA = { areaLat: PATRAS.lat, areaLng: PATRAS.lng };

async function createDetailedRequest(testApi: TestApi, overrides: Partial<RequestInput> = {}) {
  const client = await testApi.createClient();
  const photos = await Promise.all(
    PHOTO_PATHS.slice(0, 3).map((path) => testApi.upload(client, 'request', readFileSync(path))),
  );
  const request = await testApi.createRequest(client, {
    serviceType: 'colour',
    description: 'Shoulder length, dark brown now. I’d like a warm copper like the second photo.',
    photoIds: photos.map(({ id }) => id),
    hairLength: 'medium',
    hairTexture: 'wavy',
    colorHistory: 'dyed',
    travelRadiusKm: 5,
    ...overrides,
  });
  return { client, request };
}

test('demo lists', async ({ app, page, testApi, t, capture }) => {
  await app.open('/professional/nearby', await testApi.signIn('professional.gr@example.com'));
  await expect(app.getButton(t('offers:make')).first()).toBeVisible();
  await capture('nearby-alerts-off');
  await app.getButton(t('notNow')).click();
  await capture('nearby');
  await page.getByRole('radio', { name: t('services.other') }).click();
  await capture('nearby-filtered');
  await page.getByRole('radio', { name: t('all'), exact: true }).click();

  await app.getText(t('rebooking:onlyForYou')).click();
  await expect(app.getButton(t('rebooking:decline.action'))).toBeVisible();
  await capture('nearby-request-direct');
  await app.getButton(t('back')).click();

  await app.getButton(t('offers:make')).first().click();
  await expect(app.getButton(t('offers:form.send'))).toBeVisible();
  await capture('offer-form');
  await app.getButton(t('close')).click();

  await app.goOffline();
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await app.getButton(t('offers:make')).first().click();
  await capture('nearby-offline');
  await app.goOnline();

  await app.openTab(t('tabs.offers'));
  await expect(app.getText(t('offers:statusMessages.pending')).first()).toBeVisible();
  await expect(app.getText(t('offers:offline'))).toBeHidden();
  await capture('my-offers');
  await page.getByRole('radio', { name: t('offers:sections.declined') }).click();
  await capture('my-offers-declined');
});

test('empty, loading and failed lists', async ({ app, page, testApi, t, capture }) => {
  const professional = await testApi.createProfessional({ profile: PATRAS_AREA });
  await app.open('/professional/nearby', professional);
  await expect(app.getText(t('nearby:empty.title'))).toBeVisible();
  await app.getButton(t('notNow')).click();
  await capture('nearby-empty');

  await page.route('**/v1/requests/nearby?serviceType=cut', () => {});
  await page.getByRole('radio', { name: t('services.cut') }).click();
  await capture('nearby-loading');
  await page.route('**/v1/requests/nearby?serviceType=colour', (route) => route.abort());
  await page.getByRole('radio', { name: t('services.colour') }).click();
  await expect(app.getText(t('loadFailed'))).toBeVisible();
  await capture('nearby-error');

  await app.openTab(t('tabs.offers'));
  await expect(app.getText(t('offers:list.emptyTitles.all'))).toBeVisible();
  await capture('my-offers-empty');
});

test('unverified account', async ({ app, testApi, t, capture }) => {
  await app.open('/professional/nearby', await testApi.signIn('professional.pending@example.com'));
  await expect(app.getText(t('nearby:unverified.title'))).toBeVisible();
  await capture('nearby-unverified');
});

test('request and offer', async ({ app, page, testApi, t, capture }) => {
  const professional = await testApi.createProfessional({ profile: PREMISES });
  const { client, request } = await createDetailedRequest(testApi, {
    placePreference: 'client',
    timeTo: '16:00',
  });
  await testApi.createAppointment(client, professional, { lat: 37.99, lng: 23.76 });
  await app.open(`/nearby/${request.id}`, professional);
  await expect(app.getButton(t('offers:make'))).toBeVisible();
  await capture('nearby-request');
  await app.getText(t('nearby:request.approximateArea')).scrollIntoViewIfNeeded();
  await capture('nearby-request-area');
  await app.getButton(t('moreOptions')).click();
  await capture('nearby-request-menu');
  await app.getButton(t('close')).click();

  await app.getButton(t('offers:make')).click();
  await app.getButton(t('offers:form.showRequest')).click();
  await capture('offer-form-request');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('close') })
    .click();
  await app.getField(t('offers:form.priceInEuros')).fill('2');
  await app.getField(t('offers:form.durationInMinutes')).fill('7');
  await app.getButton(t('offers:form.send')).click();
  await capture('offer-form-field-errors');

  await app.getField(t('offers:form.priceInEuros')).fill('1999,99');
  await app.getField(t('offers:form.durationInMinutes')).fill('105');
  await app.getButton(t('offers:form.allTimes')).click();
  await capture('offer-form-all-times');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^11:00/ })
    .click();
  await page.getByRole('radio', { name: t('places.forProfessional.premises') }).click();
  await capture('offer-form-warnings');

  await app.getButton(t('offers:form.allTimes')).click();
  await app.getButton(t('offers:form.anotherTime')).click();
  await page.getByTestId('date-time-input').fill('18:15');
  await app.getButton(t('pickers:confirm')).click();
  await app.getField(t('offers:form.message')).fill('I’ll bring two copper shades to choose from.');
  await capture('offer-form-different-time');
  await app.getButton(t('offers:form.send')).click();
  await expect(app.getText(t('offers:yourOffer'))).toBeVisible();
  await app.getText(t('offers:yourOffer')).scrollIntoViewIfNeeded();
  await capture('nearby-request-offered');

  await app.getButton(t('offers:withdraw.action')).click();
  await capture('offer-withdraw');
});

test('closed and unavailable requests', async ({ app, testApi, t, capture }) => {
  const professional = await testApi.createProfessional();
  const { client, request } = await createDetailedRequest(testApi);
  await testApi.createOffer(professional, request);
  await testApi.acceptOffer(
    client,
    await testApi.createOffer(await testApi.createProfessional(), request),
  );
  await app.open(`/nearby/${request.id}`, professional);
  await expect(app.getText(t('nearby:request.closed.booked'))).toBeVisible();
  await capture('nearby-request-declined');

  await app.open(`/nearby/${request.id}/offer`, professional);
  await expect(app.getText(t('offers:form.closed.title'))).toBeVisible();
  await capture('offer-form-closed');

  await app.open(`/nearby/${request.id}`, await testApi.createProfessional());
  await expect(app.getText(t('unavailable.title'))).toBeVisible();
  await capture('nearby-request-unavailable');
});
