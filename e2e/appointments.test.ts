import type { TestApi } from '@/testing/TestApi';

import { expect, test } from './support/fixtures';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function bookAppointment(testApi: TestApi) {
  const client = await testApi.createClient();
  const appointment = await testApi.createAppointment(client, await testApi.createProfessional());
  return { client, appointment };
}

test('a reminder in the inbox opens its appointment', async ({ app, page, testApi }) => {
  const { client, appointment } = await bookAppointment(testApi);
  await testApi.setClock(new Date(Date.parse(appointment.start) - TWO_HOURS_MS));
  await app.open('/inbox', client);

  await app
    .getButton(/Your appointment is coming up/)
    .first()
    .click();

  await expect(page).toHaveURL(`/appointments/${appointment.id}`);
});

test('a person blocked from an appointment is listed in Settings', async ({
  app,
  page,
  testApi,
}) => {
  const { client, appointment } = await bookAppointment(testApi);
  await app.open(`/appointments/${appointment.id}`, client);

  await app.getButton('More options').click();
  await app.getButton(/^Block Sofia/).click();
  await app.getButton('Block').click();

  await expect(app.getText('Blocked. You can undo this in Settings.')).toBeVisible();
  await page.goto('/account/blocks');
  await expect(app.getButton('Unblock: Sofia Nikolaou')).toBeVisible();
});

test('Post again on a cancelled appointment asks for a new date', async ({ app, testApi }) => {
  const { client, appointment } = await bookAppointment(testApi);
  await testApi.send(client, 'POST', `/v1/appointments/${appointment.id}/cancel`, {});
  await app.open(`/appointments/${appointment.id}`, client);

  await app.getButton('Post again').click();

  await expect(app.getText('When suits you?')).toBeVisible();
});
