import type { AppointmentDetail } from '@/api/generated';
import { createEmailAddress, PHOTO_PATHS, type TestApi } from '@/testing/TestApi';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function signUpAsProfessional(app: AppPage, testApi: TestApi, email: string) {
  await app.open('/welcome');
  await app.getField('Email').fill(email);
  await app.getButton('Send code').click();
  await expect(app.getText('Enter your code')).toBeVisible();
  await app.getField('Six-digit code').fill(await testApi.getLatestCode(email));
  await app.page.getByRole('radio', { name: 'I am a stylist' }).click();
  await app.page.getByRole('radio', { name: 'Greece' }).click();
  await app.getField('Full name').fill('Katerina Vlachou');
  await app.getField('Phone number').fill('691 234 5678');
  await app.getButton('Create account').click();
}

async function completeChecklist(app: AppPage) {
  await app.getButton('Introduce yourself').click();
  await app.getField('Bio').fill('Precision cuts since 2015.');
  await app.getButton('Save and continue').click();
  await app.page.getByRole('checkbox', { name: /^Cut/ }).click();
  await app.getButton('Save and continue').click();
  await app.getField('Address, town or postcode').fill('ermou 25 athina');
  await app
    .getButton(/^Ermou 25/)
    .first()
    .click();
  await app.getButton('Save and continue').click();
  await app.chooseFiles(app.getButton('Choose file: Identity document'), [PHOTO_PATHS[0]]);
  await app.getButton('Use a photo: Licence').click();
  await app.chooseFiles(app.getButton('Choose from library'), [PHOTO_PATHS[1]]);
  await app.getButton('Submit for verification').click();
}

test('a new professional goes from sign-up to a rated appointment', async ({
  app,
  otherApp,
  testApi,
}) => {
  test.slow();
  const email = createEmailAddress();
  const client = await testApi.createClient();

  await test.step('the professional signs up and submits', async () => {
    await signUpAsProfessional(app, testApi, email);
    await completeChecklist(app);
    await expect(app.getText('In review')).toBeVisible();
  });

  await test.step('the moderator approves', async () => {
    await otherApp.open('/', testApi.moderator!);
    const card = otherApp.page.getByTestId(`verification-${email}`);
    const name = 'Verify stylist';
    await card.getByRole('button', { name }).click();
    await otherApp.page.getByRole('alertdialog').getByRole('button', { name }).click();
    await expect(app.getText('Verified')).toBeVisible();
  });

  await test.step('the professional offers and the client accepts', async () => {
    const request = await testApi.createRequest(client);
    await app.getButton('Back').click();
    const card = app.page.getByTestId(`request-${request.id}`);
    await card.getByRole('button', { name: 'Make offer' }).click();
    await app.getField('Price in euros').fill('35');
    await app.getButton('Send offer').click();
    await otherApp.open(`/requests/${request.id}`, client);
    await otherApp.getButton('Accept offer from Katerina Vlachou').click();
    await otherApp.getButton('Book for €35').click();
    await expect(otherApp.getText('You’re booked')).toBeVisible();
  });

  await test.step('the professional completes and the client rates', async () => {
    const [appointment] = await testApi.listItems<AppointmentDetail>(client, '/v1/appointments');
    await testApi.setClock(appointment.end);
    await app.open(`/appointments/${appointment.id}`);
    await app.getButton('Mark completed').click();
    await expect(app.getText('Completed')).toBeVisible();
    await otherApp.open(`/appointments/${appointment.id}`);
    await otherApp.getButton('Rate').click();
    await otherApp.page.getByRole('radio', { name: '5 stars' }).click();
    await otherApp.getButton('Post review').click();
    await expect(otherApp.getText('Your review')).toBeVisible();
  });

  await app.getButton('Back').click();
  await app.getButton('My profile').click();
  await expect(app.getText('5.0 · 1 review')).toBeVisible();
});
