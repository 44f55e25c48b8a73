import { expect, test } from '../support/screenshotFixtures';

const LONG_EMAIL = 'konstantina.alexandra.papadimitrakopoulou@example.com';

test('changing the email address', async ({ app, testApi, t, capture }) => {
  const actor = await testApi.createClient();
  await app.open('/client/settings', actor);
  await app.getButton(new RegExp(t('settings:email.row'))).click();
  await app.getField(t('settings:email.new')).fill(LONG_EMAIL);
  await capture('email-change');

  await app.getButton(t('settings:email.sendCodes')).click();
  await app.getField(t('settings:email.newCode')).fill('000000');
  await app
    .getField(t('settings:email.currentCode'))
    .fill(await testApi.getLatestCode(actor.user.email));
  await app.getButton(t('settings:email.confirm')).click();
  await expect(app.getText(t('errors:fields.wrong_code'))).toBeVisible();
  await capture('email-change-wrong-code');

  await app.getField(t('settings:email.newCode')).fill(await testApi.getLatestCode(LONG_EMAIL));
  await app.getButton(t('settings:email.confirm')).dblclick();
  await expect(app.getButton(new RegExp(LONG_EMAIL))).toBeVisible();
  await capture('email-changed');
});

test('the inbox of a client', async ({ app, testApi, capture }) => {
  await app.open('/inbox', await testApi.signIn('client.gr@example.com'));
  await capture('inbox-client');
});

test('help', async ({ app, testApi, t, capture }) => {
  await app.open('/account/help', await testApi.createClient());
  await app.getButton(t('support:help.topics.payment.question')).click();
  await capture('help');
});

test('a required update', async ({ app, page, testApi, t, capture }) => {
  await page.route('**/v1/me', (route) =>
    route.fulfill({ status: 426, json: { code: 'update_required', fields: {} } }),
  );
  await page.route('**/v1/app/support', (route) =>
    route.fulfill({ json: { playStoreUrl: testApi.url } }),
  );
  await app.open('/', await testApi.createClient());
  await expect(app.getButton(t('support:update.action'))).toBeVisible();
  await capture('update-required');
});

test('an uncaught error', async ({ app, page, testApi, t, capture }) => {
  await page.route(/\/v1\/notifications(\?|$)/, (route) =>
    route.fulfill({ json: { items: [{ id: 'without-body' }], nextCursor: null } }),
  );
  await app.open('/inbox', await testApi.createClient());
  await expect(app.getText(t('support:crash.title'))).toBeVisible();
  await capture('uncaught-error');

  await app.getButton(t('retry')).click();
  await expect(page.getByRole('tab').first()).toBeVisible();
});

test('a PDF document', async ({ app, testApi, t, capture }) => {
  await app.open('/moderator/queue', testApi.moderator!);
  await app.getText(t('profileEditor:documents.openPdf')).first().click();
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await capture('document-page');
});
