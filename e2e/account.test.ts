import type { AppointmentDetail } from '@/api/generated';
import { getTomorrow, type TestApi } from '@/testing/TestApi';
import { addDays } from '@/utils/time';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function signIn(app: AppPage, testApi: TestApi, email: string) {
  await app.getField('Email').fill(email);
  await app.getButton('Send code').click();
  await expect(app.getText('Enter your code')).toBeVisible();
  await app.getField('Six-digit code').fill(await testApi.getLatestCode(email));
}

test('acceptance check 10: language', async ({ app, page, testApi }) => {
  const client = await testApi.createClient();
  const date = addDays(getTomorrow(), 4);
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
