import { createRequestWithOffers } from '@/testing/offers';

import { expect, test } from '../support/screenshotFixtures';

test('a toast above the tab bar', async ({ app, page, testApi, t, capture }) => {
  const { client } = await createRequestWithOffers(testApi, []);
  await app.open('/client/requests', client);
  await expect(page.getByTestId('request-card')).toBeVisible();
  await app.goOffline();
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await app.getButton(t('requests:post')).click();
  await expect(page.getByTestId('toast-bar')).toBeVisible();
  await capture('toast-tab-bar');
});

test('a toast over a dialog, then above a footer', async ({ app, page, testApi, t, capture }) => {
  await app.open('/account/delete', await testApi.createClient());
  await page.route('**/v1/me', (route) => route.abort());
  await app.getButton(t('settings:deletion.title')).click();
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await expect(page.getByTestId('overlay-toast')).toBeVisible();
  await capture('toast-dialog');

  // A second failure restarts the toast's timeout.
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await page.getByRole('alertdialog').getByRole('button').last().click();
  await expect(page.getByTestId('toast-bar')).toBeVisible();
  await capture('toast-footer');
});

test('a toast over a sheet', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const { id } = await testApi.createAppointment(client, await testApi.createProfessional());
  await app.open(`/appointments/${id}`, client);
  await page.route('**/cancel', (route) => route.abort());
  await app.getButton(t('appointments:cancel.action')).click();
  await app.getButton(t('appointments:cancel.confirm')).click();
  await expect(page.getByTestId('overlay-toast')).toBeVisible();
  await capture('toast-sheet');
});
