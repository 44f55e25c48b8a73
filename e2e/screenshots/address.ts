import { expect, test } from '../support/screenshotFixtures';

test('premises address', async ({ app, page, testApi, t, capture }) => {
  const searchField = app.getField(t('places:search.label'));
  await app.open('/profile/premises', await testApi.createProfessional({ country: 'NL' }));
  await searchField.fill('Akkerstraat 24');
  await expect(app.getField(t('places:search.area'))).toBeVisible();
  await capture('address-town-prompt');

  await searchField.fill('9991 BR 24');
  await app.getButton(/9991 BR/).click();
  await app.getButton(t('save')).click();
  await expect(app.getText(t('places:street.required'))).toBeVisible();
  await capture('address-street-missing');

  await page.getByTestId('map').click({ position: { x: 100, y: 120 } });
  await expect(app.getField(t('places:street.labelWithDescription'))).toBeVisible();
  await capture('address-exact-pin');

  // The dev server has the register only after an import.
  await page.route('**/v1/places/reverse*', (route) =>
    route.fulfill({
      json: {
        country: 'NL',
        locality: 'Middelstum',
        nearestAddress: 'Kamstraat 24, 9991 BR Middelstum',
      },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await page.getByTestId('map').click({ position: { x: 100, y: 60 } });
  await expect(app.getText(t('places:address.useNearest'))).toBeVisible();
  await capture('address-nearest');
});
