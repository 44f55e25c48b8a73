import { expect, test } from '../support/screenshotFixtures';

test('a professional’s results', async ({ app, page, testApi, t, capture }) => {
  await app.open('/results', await testApi.signIn('professional.gr@example.com'));
  await expect(app.getText(t('results:factors.title'))).toBeVisible();
  await capture('results');
  await page.getByRole('radio').nth(1).click();
  await capture('results-earlier-month');

  await page.route('**/v1/me/statistics', () => {});
  await app.open('/results', await testApi.createProfessional());
  await capture('results-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(app.getText(t('results:empty.title'))).toBeVisible();
  await capture('results-empty');
});

test('what decided a booking', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const rival = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  await testApi.createOffer(rival, request);
  const offer = await testApi.createOffer(await testApi.createProfessional(), request, {
    message: 'Wash and blow-dry included.',
  });
  await app.open(`/booked/${(await testApi.acceptOffer(client, offer)).id}`, client);
  await expect(app.getText(t('results:question.title'))).toBeVisible();
  await capture('booked-question');
  await page.getByRole('radio', { name: t('results:question.options.time') }).click();
  await expect(app.getText(t('results:question.thanks'))).toBeVisible();
  await capture('booked-answered');

  await testApi.createAppointment(client, rival);
  await app.open('/results', rival);
  await expect(app.getText(t('results:factors.title'))).toBeVisible();
  await capture('results-too-few-answers');
});

test('the calendar link', async ({ app, testApi, t, capture }) => {
  await app.open('/account/calendar-feed', await testApi.createProfessional());
  await expect(app.getButton(t('calendarFeed:create'))).toBeVisible();
  await capture('calendar-feed-off');
  await app.getButton(t('calendarFeed:create')).click();
  await expect(app.getText(t('calendarFeed:on.title'))).toBeVisible();
  await capture('calendar-feed');
  await app.getButton(t('calendarFeed:revoke.action')).click();
  await capture('calendar-feed-revocation');
});
