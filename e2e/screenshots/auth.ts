import { expect, test } from '../support/screenshotFixtures';

test('sign-up', async ({ app, testApi, t, capture }) => {
  const email = 'eleni.papadaki@example.com';
  await app.open('/welcome');
  await capture('welcome');

  await app.getButton(new RegExp(t('language'))).click();
  await capture('welcome-language');
  await app.getButton(t('close')).click();

  await app.getField(t('auth:email')).fill('eleni@');
  await app.getButton(t('auth:welcome.sendCode')).click();
  await expect(app.getText(t('errors:fields.invalid_email'))).toBeVisible();
  await capture('welcome-field-error');

  await app.getField(t('auth:email')).fill(email);
  await app.goOffline();
  await app.getButton(t('auth:welcome.sendCode')).click();
  await expect(app.getText(t('errors:codes.unreachable'))).toBeVisible();
  await capture('welcome-unreachable');
  await app.goOnline();

  await app.getButton(t('retry')).click();
  await app.getField(t('auth:code.label')).fill('123');
  await capture('code');
  await app.getField(t('auth:code.label')).fill('123456');
  await expect(app.getText(t('errors:fields.wrong_code'))).toBeVisible();
  await capture('code-field-error');

  await app.getField(t('auth:code.label')).fill(await testApi.getLatestCode(email));
  await expect(app.getText(t('auth:signUp.roleQuestion'))).toBeVisible();
  await capture('sign-up');
  await app.getButton(t('auth:signUp.submit')).click();
  await capture('sign-up-field-errors');
});
