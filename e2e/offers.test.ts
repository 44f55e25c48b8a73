import { expect, test } from './support/fixtures';

const CLIENT_PHONE = /691\s?234\s?5678/;

test('acceptance check 4: unverified professional', async ({ app, page, testApi }) => {
  await testApi.createRequest(await testApi.createClient());
  const professional = await testApi.createProfessional({ verification: 'pending' });

  await app.open('/professional/nearby', professional);

  await expect(app.getText('Your account is awaiting verification')).toBeVisible();
  await expect(page.getByTestId(/^request-/)).toHaveCount(0);
});

test('acceptance check 5: offer validation', async ({ app, testApi }) => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await app.open(`/nearby/${request.id}/offer`, professional);

  await app.getField('Price in euros').fill('2');
  await app.getField('Duration in minutes').fill('7');
  await app.getButton('Send offer').click();

  await expect(app.getText('Enter a price from €5 to €2,000.')).toBeVisible();
  await expect(app.getText('Enter 15 to 480 minutes, in steps of 5.')).toBeVisible();
  expect(await testApi.listItems(professional, '/v1/offers')).toEqual([]);
});

test('acceptance check 7: contact details', async ({ app, otherApp, testApi }) => {
  const client = await testApi.createClient({ phone: '+306912345678' });
  const accepted = await testApi.createProfessional();
  const declined = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  await testApi.createOffer(declined, request);
  await testApi.acceptOffer(client, await testApi.createOffer(accepted, request));

  await app.open(`/nearby/${request.id}`, declined);
  await expect(app.getText('The client chose another offer')).toBeVisible();
  await expect(app.page.getByText(client.user.email)).toHaveCount(0);
  await expect(app.page.getByText(CLIENT_PHONE)).toHaveCount(0);

  await otherApp.open(`/nearby/${request.id}`, accepted);
  await otherApp.getButton('View appointment').click();
  await expect(otherApp.getText(client.user.email)).toBeVisible();
  await expect(otherApp.getText(CLIENT_PHONE)).toBeVisible();
});
