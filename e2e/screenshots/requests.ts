import type { ClientRequest } from '@/api/generated';
import { changeOfferPrice, createRequestWithOffers } from '@/testing/offers';

import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Aikaterini-Chrysovalantou Papadopoulou-Konstantinidou Vlacho';

async function scrollDown({ page }: AppPage, distance: number) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

test('requests, offers and profile', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.signIn('client.gr@example.com');
  const requests = await testApi.listItems<ClientRequest>(client, '/v1/requests?status=open');
  const count = Math.max(...requests.map(({ offerCount }) => offerCount));
  await app.open('/client/requests', client);
  await expect(page.getByTestId('request-card').first()).toBeVisible();
  await expect(
    page.getByRole('tab', { name: t('messages:tabWithUnread', { count: 2 }) }),
  ).toBeVisible();
  await capture('requests');
  await app.getButton(t('rebooking:earlier.title')).click();
  await expect(app.getButton(t('postAgain')).first()).toBeVisible();
  await capture('requests-closed');
  await app.getText(t('requests:statuses.expired')).first().click();
  await capture('request-expired');
  await app.getButton(t('back')).click();

  await app.getButton(t('back')).click();
  await app.getText(t('offerCount', { count })).first().click();
  await expect(page.getByTestId('offer-card').first()).toBeVisible();
  await capture('request-offers');
  await scrollDown(app, 500);
  await capture('request-offers-scrolled');
  await app.getText(t('requests:showDetails')).click();
  await capture('request-details');
  await app.getButton(t('requests:compare.action')).click();
  await capture('compare');
  await scrollDown(app, 180);
  await capture('compare-middle');
  await scrollDown(app, 5000);
  await capture('compare-end');
  await app.getButton(t('requests:compare.choose')).click();
  await capture('compare-picker');
  await app.getButton(t('requests:compare.pickerConfirm')).click();
  await app.getButton(t('back')).click();

  await page.getByTestId('offer-card').first().getByRole('button').first().click();
  await expect(app.getText(t('professionals:reviews'))).toBeVisible();
  await capture('professional');
  await scrollDown(app, 620);
  await capture('professional-reviews');
  await app
    .getButton(new RegExp(t('photoPosition', { position: 4, total: '.+' })))
    .first()
    .click();
  await capture('professional-photo');
  await app.getButton(t('professionals:reportPhoto')).click();
  await capture('professional-photo-report');
});

test('requests without offers', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const getRequestCard = (service: string) =>
    page.getByTestId('request-card').filter({ hasText: t(`services.${service}`) });
  const listUrl = `${testApi.url}/v1/requests?*`;
  await app.open('/client/requests', client);
  await expect(app.getText(t('requests:emptyTitle'))).toBeVisible();
  await capture('requests-empty');

  await testApi.createRequest(client, { lat: 35.0, lng: 25.0, description: '' });
  await testApi.createRequest(client, {
    serviceType: 'colour',
    timeTo: '11:00',
    placePreference: 'premises',
    travelRadiusKm: 5,
    hairLength: 'very_long',
    hairTexture: 'curly',
    colorHistory: 'bleached',
  });
  await page.reload();
  await getRequestCard('cut').click();
  await expect(app.getText(t('requests:advice.uncovered.title'))).toBeVisible();
  await capture('request-uncovered');
  await app.getButton(t('back')).click();
  await getRequestCard('colour').click();
  await expect(app.getText(t('requests:advice.waiting.message'))).toBeVisible();
  await capture('request-waiting');
  await app.getButton(t('moreOptions')).click();
  await app.getText(t('requests:cancel.action')).click();
  await capture('request-cancel');
  await app.getButton(t('requests:cancel.action')).click();
  await expect(app.getText(t('requests:outcomes.cancelled'))).toBeVisible();
  await capture('request-cancelled');
  await app.getButton(t('back')).click();

  await app.goOffline();
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await app.getButton(t('requests:post')).click();
  await capture('requests-offline');

  await app.goOnline();
  await page.route(listUrl, (route) => route.fulfill({ status: 500 }));
  await app.open('/client/requests', await testApi.createClient());
  await expect(app.getButton(t('retry'))).toBeVisible();
  await capture('requests-error');
  await page.goto('/requests/unknown');
  await expect(app.getText(t('unavailable.title'))).toBeVisible();
  await capture('request-unavailable');
});

test('accepting', async ({ app, page, testApi, t, capture }) => {
  const { client, professionals, offers } = await createRequestWithOffers(
    testApi,
    [
      { displayName: 'Sofia Nikolaou', durationMin: 105, message: 'I bring everything I need.' },
      { displayName: LONG_NAME, priceCents: 199_950, placeType: 'premises', time: '16:00' },
      { displayName: 'Nikos Pappas', priceCents: 4550, durationMin: 475 },
    ],
    { placePreference: 'client', lat: 38.0, lng: 23.77, travelRadiusKm: 2 },
  );
  const getAcceptButton = (name: string) => app.getButton(t('requests:accept.named', { name }));
  const confirmButton = page.getByRole('alertdialog').getByRole('button').first();
  await app.open('/client/requests', client);
  await page.getByTestId('request-card').click();
  await getAcceptButton(LONG_NAME).scrollIntoViewIfNeeded();
  await capture('request-long-values');
  await app.getButton(t('requests:compare.action')).click();
  await capture('compare-long-values');
  await app.getButton(new RegExp(`^${LONG_NAME}`)).click();
  await expect(app.getText(t('verified'))).toBeVisible();
  await capture('professional-new');

  await getAcceptButton(LONG_NAME).click();
  await capture('accept-long-values');
  await testApi.send(professionals[1], 'POST', `/v1/offers/${offers[1].id}/withdraw`);
  await expect(app.getText(t('requests:accept.unavailableTitle'))).toBeVisible();
  await capture('accept-unavailable');
  await confirmButton.click();
  await app.getButton(t('back')).click();

  await getAcceptButton('Sofia Nikolaou').click();
  await capture('accept');
  await testApi.createAppointment(client, await testApi.createProfessional());
  await expect(app.getText(t('requests:accept.overlapTitle'))).toBeVisible();
  await capture('accept-overlap');
  await changeOfferPrice(testApi, professionals[0], offers[0], 6000);
  await expect(app.getText(t('requests:accept.changedTitle'))).toBeVisible();
  await capture('accept-changed');
  await confirmButton.click();
  await confirmButton.click();
  await expect(app.getText(t('requests:booked.title'))).toBeVisible();
  await capture('booked');
  await app.getButton(t('requests:booked.done')).click();
  await app.open('/earlier-requests', client);
  await page.getByTestId('request-card').filter({ hasText: 'Sofia Nikolaou' }).last().click();
  await capture('request-booked');
});
