import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Konstantina-Alexandra Papadimitrakopoulou van der Heijden-Bos';

test('client settings', async ({ app, page, testApi, t, capture }) => {
  await app.open('/client/settings', await testApi.signIn('client.gr@example.com'));
  await capture('settings');

  await app.getButton(new RegExp(t('settings:appearance.title'))).click();
  await capture('settings-appearance');
  await app.getButton(t('close')).click();

  await app.getButton(t('settings:details.title')).click();
  await app.getField(t('auth:contact.phone')).fill('123');
  await app.getButton(t('save')).click();
  await expect(app.getText(t('errors:fields.invalid_phone'))).toBeVisible();
  await capture('account-details-field-error');
  await app.getButton(t('close')).click();
  await capture('unsaved-changes');
  await app.getButton(t('unsavedChanges.discard')).click();

  await app.getButton(t('settings:blockedPeople')).click();
  await capture('blocks');
  await app.getButton(t('back')).click();

  await app.getButton(t('settings:privacy.title')).click();
  await capture('privacy');
  await app.getButton(t('settings:credits.title')).click();
  await capture('credits');
  await page.goBack();
  await page.goBack();

  await app.getButton(t('settings:signOut.action')).click();
  await capture('sign-out');
  await app.getButton(t('settings:signOut.dismiss')).click();

  await app.getButton(t('settings:deletion.title')).click();
  await capture('delete-account');
  await app.getButton(t('settings:deletion.title')).click();
  await capture('delete-account-confirmation');
});

test('professional settings', async ({ app, page, testApi, t, capture }) => {
  await app.open(
    '/professional/settings',
    await testApi.createProfessional({ displayName: LONG_NAME }),
  );
  await capture('settings-professional-long-name');

  await app.getButton(new RegExp(t('settings:alerts.title'))).click();
  await page.getByRole('switch', { name: t('settings:alerts.quietHours') }).click();
  await page.getByRole('switch', { name: t('settings:alerts.pause') }).click();
  await capture('request-alerts');
  await app.getButton(t('back')).click();

  await app.getButton(t('settings:blockedPeople')).click();
  await expect(app.getText(t('settings:blocks.emptyTitle'))).toBeVisible();
  await capture('blocks-empty');
});
