import { PHOTO_PATHS } from '@/testing/TestApi';

import { expect, test } from '../support/screenshotFixtures';

test('new request', async ({ app, page, testApi, t, capture }) => {
  test.slow();
  const nextButton = app.getButton(t('newRequest:next'));
  const searchField = app.getField(t('places:search.label'));
  const getRadio = (key: string) => page.getByRole('radio', { name: t(key), exact: true });
  await app.open('/new-request', await testApi.createClient());
  await nextButton.click();
  await capture('new-request-what-field-error');

  await getRadio('services.colour').click();
  await app
    .getField(t('newRequest:what.description'))
    .fill('Shoulder length, dark brown now. I’d like a warm copper like the second photo.');
  await app.getButton(t('addPhoto')).click();
  await capture('new-request-photo-source');
  const fileChooser = page.waitForEvent('filechooser');
  await app.getButton(t('photoSource.library')).click();
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, 2).reverse());
  await expect(app.getText(t('newRequest:what.photoCount', { total: 2, max: 5 }))).toBeVisible();
  await app.getText(t('newRequest:what.name')).scrollIntoViewIfNeeded();
  await capture('new-request-what');
  for (const key of ['hairLengths.medium', 'hairTextures.wavy', 'colorHistories.dyed']) {
    await page.getByRole('checkbox', { name: t(key), exact: true }).click();
  }
  await capture('new-request-hair');

  await nextButton.click();
  await nextButton.click();
  await capture('new-request-when-field-error');
  await page
    .getByRole('radiogroup', { name: t('date') })
    .getByRole('radio')
    .nth(2)
    .click();
  await getRadio('newRequest:when.presets.afternoon').click();
  await capture('new-request-when');

  await nextButton.click();
  await capture('new-request-where-empty');
  await app.getButton(t('places:device.locate')).click();
  await expect(app.getText(t('places:device.denied'))).toBeVisible();
  await nextButton.click();
  await capture('new-request-where-denied');
  await searchField.fill('Qqqqqqq 1');
  await expect(app.getField(t('places:search.area'))).toBeVisible();
  await nextButton.click();
  await capture('new-request-search-empty');
  await searchField.fill('Filolaou 84');
  await expect(app.getText(t('places:search.sources'))).toBeVisible();
  await capture('new-request-search');
  await app.getButton(/84/).first().click();
  await capture('new-request-where-approximate');
  await page.getByTestId('map').click({ position: { x: 100, y: 120 } });
  await page.getByRole('switch').click();
  await app.getButton(t('places:radius.decrease')).click();
  await capture('new-request-where');

  await nextButton.click();
  await expect(app.getText(t('newRequest:estimate.coverage'))).toBeVisible();
  await capture('new-request-review');
  await app.getText(t('newRequest:review.privacy')).scrollIntoViewIfNeeded();
  await capture('new-request-review-address');
  await app.getButton(t('newRequest:draft.discard')).click();
  await capture('new-request-discard');
  await app.getButton(t('unsavedChanges.keepEditing')).click();

  await page.route('**/v1/uploads', (route) => route.abort(), { times: 1 });
  await app.getButton(t('newRequest:post')).click();
  await expect(app.getText(t('newRequest:upload.failed', { position: 1 }))).toBeVisible();
  await capture('new-request-upload-failed');
  await app.getButton(t('newRequest:upload.retry', { position: 1 })).click();
  await expect(app.getButton(t('newRequest:upload.retry', { position: 1 }))).toBeHidden();
  await app.goOffline();
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await app.getButton(t('newRequest:post')).click();
  await capture('new-request-offline');
  await app.goOnline();
  await app.open('/client/requests');
  await expect(page.getByTestId('draft-card')).toBeVisible();
  await capture('requests-draft');

  await page.getByTestId('draft-card').click();
  await page.route(/\/v1\/requests(\?draftId.*)?$/, (route) => route.abort());
  await app.getButton(t('newRequest:post')).click();
  await expect(app.getButton(t('newRequest:submission.check'))).toBeEnabled();
  await capture('new-request-outcome-unknown');
});

test('post again', async ({ app, testApi, t, capture }) => {
  const client = await testApi.createClient({ country: 'NL' });
  const { id } = await testApi.createRequest(client);
  await app.open(`/new-request?duplicateOf=${id}`, client);
  await expect(app.getText(t('newRequest:when.title'))).toBeVisible();
  await capture('post-again');

  await app.open('/new-request?duplicateOf=00000000-0000-4000-8000-000000000000');
  await expect(app.getText(t('unavailable.title'))).toBeVisible();
  await capture('post-again-unavailable');
});
