import { PHOTO_PATHS } from '@/testing/TestApi';

import { expect, test } from '../support/screenshotFixtures';

test('uploads after leaving their screen', async ({ app, page, testApi, t, capture }) => {
  await app.open('/profile', await testApi.createProfessional());
  // The first upload fails and the rest stay pending.
  await page.route('**/v1/uploads', () => {});
  await page.route('**/v1/uploads', (route) => route.abort(), { times: 1 });
  await app.getButton(new RegExp(`^${t('profileEditor:portfolio.title')}`)).click();
  await app.getButton(t('profileEditor:portfolio.add')).click();
  await app.chooseFiles(app.getButton(t('photoSource.library')), PHOTO_PATHS);
  await expect(app.getText(t('profileEditor:portfolio.failed'))).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.getButton(t('back')).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('write-banner');

  await app.getButton(t('writes:dismiss')).click();
  await app.getButton(t('back')).click();
  await page.getByRole('tab').last().click();
  await app.getButton(t('settings:signOut.action')).click();
  await capture('sign-out-unfinished-writes');
});

test('more photos than fit', async ({ app, testApi, t, capture }) => {
  const professional = await testApi.createProfessional();
  for (let index = 0; index < 28; index++) {
    const { id: uploadId } = await testApi.upload(professional, 'portfolio');
    await testApi.send(professional, 'POST', '/v1/me/portfolio', { uploadId });
  }
  await app.open('/profile/portfolio', professional);
  await app.getButton(t('addPhoto')).click();
  await app.chooseFiles(app.getButton(t('photoSource.library')), PHOTO_PATHS);
  await expect(app.getText(t('photoSource.tooManyTitle'))).toBeVisible();
  await capture('too-many-photos');
});

test('quiet hours with equal bounds', async ({ app, page, testApi, t, capture }) => {
  await app.open('/account/alerts', await testApi.createProfessional());
  await page.getByRole('switch', { name: t('settings:alerts.quietHours') }).click();
  await app.getButton(new RegExp(`^${t('settings:alerts.quietFrom')}`)).click();
  await page.getByTestId('date-time-input').fill('08:00');
  await app.getButton(t('pickers:confirm')).click();
  await expect(app.getText(t('errors:fields.empty_period'))).toBeVisible();
  await capture('quiet-hours-error');
});
