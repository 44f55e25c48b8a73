import type { AppointmentDetail, ProposalDetail } from '@/api/generated';
import { getTomorrow, type TestApi } from '@/testing/TestApi';
import { addDays, MS_PER_DAY } from '@/utils/time';

import { expect, test } from '../support/screenshotFixtures';

async function createBooking(testApi: TestApi) {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ profile: { sharesPhone: true } });
  const date = addDays(getTomorrow(), 5);
  const request = await testApi.createRequest(client, { serviceType: 'colour', date });
  const message = 'A gentle lift, copper and a gloss. Products included.';
  const offer = await testApi.createOffer(professional, request, { priceCents: 6200, message });
  const appointment = await testApi.acceptOffer(client, offer);
  return { client, professional, appointment, path: `/appointments/${appointment.id}` };
}

test('moving an appointment', async ({ app, page, testApi, t, capture }) => {
  const { client, professional, appointment, path } = await createBooking(testApi);
  await app.open(path, client);
  await expect(app.getButton(t('reschedules:action'))).toBeVisible();
  await capture('appointment-client');

  await app.getButton(t('reschedules:action')).click();
  await capture('reschedule-sheet-opened');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio').nth(4).click();
  await sheet.getByRole('radio').nth(9).click();
  await capture('reschedule-sheet');
  await app.getButton(t('reschedules:sheet.anotherTime')).click();
  await capture('reschedule-sheet-all-times');
  await app.getButton(t('reschedules:sheet.submit', { name: 'Sofia' })).click();
  await expect(app.getButton(t('reschedules:answers.withdraw.label'))).toBeVisible();
  await capture('appointment-proposal-sent');

  const start = new Date(Date.parse(appointment.start) + 2 * MS_PER_DAY).toISOString();
  const body = { start, message: 'That day is full, sorry. Would this one work?' };
  await testApi.send<ProposalDetail>(professional, 'POST', `/v1${path}/reschedule-proposals`, body);
  await expect(app.getButton(t('reschedules:answers.accept.label'))).toBeVisible();
  await capture('appointment-proposal-received');
  await app.getButton(t('reschedules:answers.accept.label')).click();
  await expect(app.getText(t('reschedules:moved.message'))).toBeVisible();
  await capture('appointment-moved');
});

test('a disputed no-show', async ({ app, page, testApi, t, capture }) => {
  const { client, professional, appointment, path } = await createBooking(testApi);
  await testApi.setClock(new Date(appointment.end));
  await page.clock.setSystemTime(new Date(appointment.end));
  await app.open(path, professional);
  await expect(app.getButton(t('appointments:complete'))).toBeVisible();
  await capture('appointment-ended-professional');
  await app.getButton(t('appointments:cancel.afterEnd')).click();
  await capture('cancel-sheet-after-start');
  await app.getButton(t('notNow')).click();

  const report = { reasonCode: 'no_show', reason: 'I waited at home until eleven.' };
  await testApi.send(client, 'POST', `/v1${path}/cancel`, report);
  await expect(app.getButton(t('disputes:action'))).toBeVisible();
  await capture('appointment-no-show');
  await app.getButton(t('disputes:action')).click();
  await app.getField(t('disputes:sheet.text')).fill('I rang twice and nobody opened.');
  await capture('dispute-sheet');
  await app.getButton(t('disputes:sheet.submit')).click();
  await expect(app.getText(t('disputes:status.own'))).toBeVisible();
  await capture('appointment-disputed');

  const { dispute } = await testApi.send<AppointmentDetail>(client, 'GET', `/v1${path}`);
  const decisionPath = `/v1/moderation/disputes/${dispute!.id}/decide`;
  await testApi.send(testApi.moderator, 'POST', decisionPath, { outcome: 'no_fault' });
  await expect(app.getText(t('disputes:status.decided'))).toBeVisible();
  await capture('appointment-dispute-decided');
});

test('disputes in the queue', async ({ app, page, testApi, t, capture }) => {
  await app.open('/moderator/queue', testApi.moderator);
  await page.getByRole('radio', { name: t('moderation:lists.disputes.label') }).click();
  const conversationButton = app.getButton(t('disputes:queue.conversation')).first();
  await expect(conversationButton).toBeVisible();
  await capture('queue-disputes');
  await conversationButton.click();
  await expect(page.getByRole('dialog').getByText(/bell?\b|κουδούνι/)).toBeVisible();
  await capture('dispute-conversation');
  await app.getButton(t('close')).click();
  await app.getButton(t('disputes:queue.decide')).first().click();
  await page.getByRole('dialog').getByRole('radio').first().click();
  await capture('dispute-decision');
});
