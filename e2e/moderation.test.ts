import { expect, test } from './support/fixtures';

test('a reported request leaves Nearby once it is hidden', async ({ app, otherApp, testApi }) => {
  const request = await testApi.createRequest(await testApi.createClient());
  await app.open('/professional/nearby', await testApi.createProfessional());
  const requestCard = app.page.getByTestId(`request-${request.id}`);
  await requestCard.getByText(request.description).click();
  await app.getButton('More options').click();
  await app.getButton(/^Report/).click();
  await app.page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await app.getButton('Send report').click();
  await expect(app.getText('Thank you. We’ll look into it.')).toBeVisible();
  await app.getButton('Back').click();
  await expect(requestCard).toBeVisible();

  await otherApp.open('/', testApi.moderator!);
  await otherApp.page.getByRole('radio', { name: 'Reports' }).click();
  const reportCard = otherApp.page.getByTestId(`report-${request.id}`);
  await reportCard.getByRole('button', { name: 'Hide item' }).click();
  const sheet = otherApp.page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Spam or a scam' }).click();
  await sheet.getByRole('button', { name: 'Hide item' }).click();

  await expect(reportCard).toBeHidden();
  await expect(requestCard).toBeHidden();
});
