import type { ClientRequest } from '@/api/generated';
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

  await expect(app.getText(/^Open until/)).toBeVisible();
  await expect.poll(() => countLoadedPhotos(app)).toBe(2);
  await app.getButton('Back').click();
  await expect(app.getButton(/Cut.*Open.*Tomorrow.*10:00–14:00.*No offers yet/)).toBeVisible();
});

test('a failed upload offers a retry and keeps the other photos', async ({ app, testApi }) => {
  const client = await testApi.createClient();
  let uploadCount = 0;
  await app.page.route('**/v1/uploads', (route) =>
    ++uploadCount === 3 ? route.abort() : route.fallback(),
  );
  await app.open('/new-request', client);
  await describeCut(app, 5);
  await chooseTomorrow(app);
  await chooseAddress(app);
  await app.getButton('Post request').click();

  await app.getButton('Try again with photo 3').click();
  await expect(app.getText('Photo 3 didn’t upload')).toBeHidden();
  await app.getButton('Post request').click();

  await expect(app.getText(/^Open until/)).toBeVisible();
  const [request] = await testApi.listItems<ClientRequest>(client, '/v1/requests');
  expect(request.photos).toHaveLength(5);
  expect(uploadCount).toBe(6);
});

test('a draft returns on its step with its photos after a restart', async ({ app, testApi }) => {
  await app.open('/new-request', await testApi.createClient());
  await describeCut(app, 2);
  await chooseTomorrow(app);
  await expect(app.getText('Where will you be?')).toBeVisible();

  await app.page.reload();

  await expect(app.getText('Where will you be?')).toBeVisible();
  await app.openTab('Step 1: What');
  await expect(app.getField('Describe it')).toHaveValue('Just the ends, please.');
  await expect.poll(() => countLoadedPhotos(app)).toBe(2);
});

test('Post again takes four taps from a closed request', async ({ app, testApi }) => {
  const client = await testApi.createClient();
  const photo = await testApi.upload(client, 'request');
  const source = await testApi.createRequest(client, { photoIds: [photo.id], hairLength: 'long' });
  await testApi.send(client, 'POST', `/v1/requests/${source.id}/cancel`);
  await app.open('/earlier-requests', client);
  const taps = [
    app.getButton(/^Post again/),
    getTomorrowTile(app),
    app.getButton('Next'),
    app.getButton('Post request'),
  ];

  for (const target of taps) await target.click();

  await expect(app.getText(/^Open until/)).toBeVisible();
  const [copy] = await testApi.listItems<ClientRequest>(client, '/v1/requests?status=open');
  const { description, hairLength, timeFrom, timeTo, lat, lng, addressText } = source;
  expect(copy).toMatchObject({ description, hairLength, timeFrom, timeTo, lat, lng, addressText });
  expect(copy.photos).toHaveLength(1);
});
