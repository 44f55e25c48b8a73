import { test } from '../support/screenshotFixtures';

test('settings', async ({ app, testApi, t, capture }) => {
  await app.open('/client/settings', await testApi.signIn('client.gr@example.com'));
  await capture('settings');

  await app.getButton(t('settings:signOut.action')).click();
  await capture('settings-sign-out');
});
