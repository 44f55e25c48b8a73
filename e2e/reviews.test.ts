import type { PublicProfile } from '@/api/generated';

import { expect, test } from './support/fixtures';

test('acceptance check 9: rating', async ({ app, otherApp, page, testApi }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const earlier = await testApi.createAppointment(client, professional);
  const appointment = await testApi.createAppointment(client, professional, { timeFrom: '12:00' });
  await testApi.setClock(appointment.end);
  await testApi.send(client, 'POST', `/v1/appointments/${earlier.id}/review`, { stars: 5 });
  await otherApp.open('/professional/calendar', professional);
  await otherApp.getButton('1 appointment to mark completed').click();
  await otherApp.getButton('Mark completed').click();
  await expect(otherApp.getText('Completed')).toBeVisible();

  await app.open('/client/calendar', client);
  await app.getButton('1 appointment to rate').click();
  await app.getButton('Rate').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await app.getButton('Post review').click();

  await expect(app.getText('Your review')).toBeVisible();
  await expect(app.getButton('Rate')).toBeHidden();
  await expect(
    testApi.send(client, 'POST', `/v1/appointments/${appointment.id}/review`, { stars: 1 }),
  ).rejects.toThrow('already_reviewed');
  expect(
    await testApi.send<PublicProfile>(client, 'GET', `/v1/professionals/${professional.user.id}`),
  ).toMatchObject({ ratingCount: 2, ratingAvg: 4.5 });
  await otherApp.getButton('See all reviews').click();
  await expect(otherApp.getText('4.5')).toBeVisible();
  await expect(otherApp.getText('2 reviews')).toBeVisible();
});
