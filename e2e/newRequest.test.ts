import { PHOTO_PATHS } from '@/testing/TestApi';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function describeCut(app: AppPage, photoCount: number) {
  await app.page.getByRole('radio', { name: 'Cut' }).click();
  await app.getField('Describe it').fill('Just the ends, please.');
  await app.getButton('Add photo').click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose from library').click();
  await (await fileChooser).setFiles(PHOTO_PATHS.slice(0, photoCount));
  await expect(app.getText(`${photoCount} of 5`)).toBeVisible();
  await app.getButton('Next').click();
}

function getTomorrowTile(app: AppPage) {
  return app.page.getByRole('radiogroup', { name: 'Date' }).getByRole('radio').nth(1);
}

async function chooseTomorrow(app: AppPage) {
  await getTomorrowTile(app).click();
  await app.getButton('Next').click();
}

async function chooseTime(app: AppPage, name: RegExp, time: string) {
  await app.getButton(name).click();
  await app.page.getByTestId('date-time-input').fill(time);
  await app.getButton('Done').click();
}

async function chooseAddress(app: AppPage) {
  await app.getField('Address, town or postcode').fill('ermou 25 athina');
  await app.getButton(/^Ermou 25.*105 63/).click();
  await app.page.getByTestId('map').click({ position: { x: 150, y: 120 } });
  await app.getButton('Next').click();
}

function countLoadedPhotos(app: AppPage) {
  return app.page
    .locator('img[src^="blob:"]:visible')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth).length,
    );
}

test('acceptance check 1: posting a request', async ({ app, testApi }) => {
  await app.open('/client/requests', await testApi.createClient());
  await app.getButton('Post a request').click();
  await describeCut(app, 2);
  await chooseTime(app, /^From/, '10:00');
  await chooseTime(app, /^Until/, '14:00');
  await chooseTomorrow(app);
  await chooseAddress(app);

  await app.getButton('Post request').click();

  await expect(app.page.getByTestId('request-summary')).toContainText('Open');
  await expect.poll(() => countLoadedPhotos(app)).toBe(2);
  await app.getButton('Back').click();
  await expect(
    app.getButton(/Cut.*Open.*Tomorrow.*10:00–\u206014:00.*No offers yet/),
  ).toBeVisible();
});
