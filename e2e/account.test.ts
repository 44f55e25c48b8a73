import type { AppointmentDetail } from '@/api/generated';
import { createEmailAddress, type TestApi } from '@/testing/TestApi';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function signIn(app: AppPage, testApi: TestApi, email: string) {
  await app.getField('Email').fill(email);
  await app.getButton('Send code').click();
  await expect(app.getText('Enter your code')).toBeVisible();
  await app.getField('Six-digit code').fill(await testApi.getLatestCode(email));
}

test('a new client signs up and reaches an empty request list', async ({ app, testApi }) => {
  await app.open('/');

  await signIn(app, testApi, createEmailAddress());
  await app.getField('Full name').fill('Eleni Papadaki');
  await app.getField('Phone number').fill('691 234 5678');
  await app.getButton('Create account').click();

  await expect(app.getText('No requests yet')).toBeVisible();
});

test('a link opened while signed out is followed after signing in', async ({ app, testApi }) => {
  const client = await testApi.createClient();
  const request = await testApi.createRequest(client);
  await app.open(`/requests/${request.id}`);

  await signIn(app, testApi, client.user.email);

  await expect(app.page).toHaveURL(`/requests/${request.id}`);
});

test('acceptance check 10: language', async ({ app, page, testApi }) => {
  const client = await testApi.createClient();
  const date = new Date(Date.now() + 5 * 86_400_000).toISOString().slice(0, 10);
  await testApi.createRequest(client, { date });
  await app.open('/client/settings', client);

  await app.getButton(/Language/).click();
  await page.getByRole('radio', { name: 'Ελληνικά' }).click();

  await expect(page.getByRole('heading', { name: 'Ρυθμίσεις' })).toBeVisible();
  await app.openTab('Αιτήματα');
  await expect(app.getText('Κούρεμα')).toBeVisible();
  const greekDate = new Date(date).toLocaleDateString('el', {
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  await expect(app.getText(new RegExp(greekDate))).toBeVisible();
});

test('acceptance check 12: account deletion', async ({ app, testApi }) => {
  const [client, professional] = [await testApi.createClient(), await testApi.createProfessional()];
  const { id } = await testApi.createAppointment(client, professional);
  await app.open('/account/delete', client);

  await app.getButton('Delete my account').click();
  await app.getButton('Delete for good').click();
  await signIn(app, testApi, client.user.email);

  await expect(app.getText(/This account was deleted/)).toBeVisible();
  const appointment = await testApi.send<AppointmentDetail>(
    professional,
    'GET',
    `/v1/appointments/${id}`,
  );
  expect(appointment.status).toBe('cancelled');
  await expect
    .poll(async () => (await testApi.listPushes(professional)).map(({ data }) => data.kind))
    .toContain('appointment_cancelled');
});

test('a response that arrives after sign-out is not shown to the next user', async ({
  app,
  page,
  testApi,
}) => {
  const [firstClient, secondClient] = [await testApi.createClient(), await testApi.createClient()];
  await testApi.createRequest(firstClient, { serviceType: 'treatment' });
  let releaseResponse = () => {};
  const isReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await page.route(`${testApi.url}/v1/requests*`, async (route) => {
    const response = await route.fetch();
    if (route.request().headers().authorization?.endsWith(firstClient.token)) await isReleased;
    await route.fulfill({ response });
  });
  await app.open('/client/requests', firstClient);
  await app.openTab('Settings');
  await app.getButton('Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(app, testApi, secondClient.user.email);
  await expect(app.getText('No requests yet')).toBeVisible();

  releaseResponse();
  await page.unrouteAll({ behavior: 'wait' });

  await expect(app.getText('No requests yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    firstClient.user.id,
  );
});
