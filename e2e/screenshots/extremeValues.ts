import { createRequestWithOffers } from '@/testing/offers';

import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Κωνσταντίνα-Αικατερίνη Παπαδημητρακοπούλου-Χατζηκωνσταντίνου';
const LONG_DESCRIPTION = 'Dark brown with old highlights, and dry at the ends. '
  .repeat(20)
  .slice(0, 1000);
const FIRST_NAMES = ['Sofia', 'Nikos', 'Anna', 'Giorgos', 'Maria', 'Dimitris'];
const LAST_NAMES = ['Nikolaou', 'Pappas', 'Vlachou', 'Ioannou', 'Georgiou'];

// Outside the service areas of the demo data in Athens.
const LARISSA = { lat: 39.639, lng: 22.4191 };

test('a request with 30 offers', async ({ app, page, testApi, t, capture }) => {
  const offerOptions = LAST_NAMES.flatMap((lastName) =>
    FIRST_NAMES.map((firstName) => `${firstName} ${lastName}`),
  ).map((displayName, index) => ({ displayName, priceCents: 2500 + index * 250 }));
  const { client } = await createRequestWithOffers(testApi, offerOptions);
  await app.open('/client/requests', client);
  await expect(page.getByTestId('request-card')).toBeVisible();
  await capture('requests-30-offers');
  await page.getByTestId('request-card').click();
  await expect(page.getByTestId('offer-card').first()).toBeVisible();
  await capture('request-30-offers');
  await app.getButton(t('requests:compare.action')).click();
  await app.getButton(t('requests:compare.choose')).click();
  await capture('compare-picker-30-offers');

  await page.route('**/v1/notifications?*cursor=*', () => {});
  await page.goto('/inbox');
  await expect(app.getButton(/\d\d:\d\d/).first()).toBeVisible();
  await page.mouse.move(180, 400);
  // The list renders its rows in batches, so its content height grows while scrolling.
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await capture('inbox-loading-more');
});

test('a 1,000-character description and €2,000', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient({ displayName: LONG_NAME });
  const professional = await testApi.createProfessional({
    displayName: LONG_NAME,
    profile: { areaLat: LARISSA.lat, areaLng: LARISSA.lng },
  });
  const request = await testApi.createRequest(client, {
    ...LARISSA,
    serviceType: 'treatment',
    description: LONG_DESCRIPTION,
  });
  const offer = await testApi.createOffer(professional, request, { priceCents: 200_000 });
  await app.open('/professional/nearby', professional);
  await app.getButton(t('notNow')).click();
  await capture('nearby-long-values');
  await app.getText(LONG_DESCRIPTION).click();
  await expect(app.getButton(t('offers:editAction'))).toBeVisible();
  await capture('nearby-request-long-values');
  await app.getButton(t('offers:editAction')).click();
  await expect(app.getButton(t('offers:form.saveChanges'))).toBeVisible();
  await capture('offer-form-edit');

  await app.open(`/requests/${request.id}`, client);
  await app.getText(t('requests:showDetails')).click();
  await capture('request-long-description');
  await page.goto(`/requests/${request.id}/compare`);
  await expect(app.getText(t('requests:compare.emptyTitle'))).toBeVisible();
  await capture('compare-empty');

  const appointment = await testApi.acceptOffer(client, offer);
  await app.open(`/appointments/${appointment.id}`, professional);
  await expect(app.getText(client.user.email)).toBeVisible();
  await capture('appointment-long-values');
  await app.getButton(t('moreOptions')).click();
  await page.getByRole('dialog').getByRole('button').last().click();
  await capture('block-long-name');
  await app.getButton(t('moderation:block.confirm')).click();
  await expect(app.getText(t('moderation:block.done'))).toBeVisible();
  await page.goto('/account/blocks');
  await expect(app.getText(t('settings:blocks.introduction'))).toBeVisible();
  await capture('blocks-long-name');
});
