import type { AppointmentDetail, FileLink } from '@/api/generated';
import { getTomorrow } from '@/testing/TestApi';
import { addDays } from '@/utils/time';

import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Κωνσταντίνα-Αικατερίνη Παπαδημητρακοπούλου-Χατζηκωνσταντίνου';

test('calendar, inbox and reviews of a professional', async ({
  app,
  page,
  testApi,
  t,
  capture,
}) => {
  const professional = await testApi.signIn('professional.gr@example.com');
  await app.open('/professional/calendar', professional);
  await app.getButton(t('schedule:showList')).click();
  const firstRow = page.getByRole('button', { name: /\d\d:\d\d.* · / }).first();
  await expect(firstRow).toBeVisible();
  await capture('calendar-upcoming');
  await page.getByRole('radio').nth(14).click();
  await capture('calendar-free-day');
  await page.getByRole('radio', { name: t('appointments:calendar.past') }).click();
  await capture('calendar-past');
  await firstRow.click();
  await capture('appointment-past-professional');
  await app.getButton(t('back')).click();

  await app.openTab(t('tabs.offers'));
  await app.getButton(new RegExp(`^${t('notifications:inbox')}`)).click();
  await expect(app.getButton(t('notifications:permission.allow'))).toBeVisible();
  await capture('inbox');

  await page.goto(`/professionals/${professional.user.id}/reviews`);
  const replyButton = page.getByText(t('reviews:reply.open'), { exact: true }).first();
  await expect(replyButton).toBeVisible();
  await capture('reviews');
  await replyButton.click();
  await app.getButton(t('reviews:reply.submit')).click();
  await capture('reply-sheet-field-error');
});

test('calendar of a client', async ({ app, page, testApi, t, capture }) => {
  await app.open('/client/calendar', await testApi.signIn('client.gr@example.com'));
  const firstRow = page.getByRole('button', { name: /\d\d:\d\d.* · / }).first();
  await expect(firstRow).toBeVisible();
  await capture('calendar-client');
  await firstRow.click();
  await capture('appointment-from-calendar');
  await app.getButton(t('back')).click();
  await page.getByRole('radio', { name: t('appointments:calendar.past') }).click();
  await capture('calendar-client-past');
});

test('a scheduled appointment', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const photos: FileLink[] = [
    await testApi.upload(client, 'request'),
    await testApi.upload(client, 'request'),
  ];
  const appointment = await testApi.createAppointment(client, professional, {
    serviceType: 'colour',
    date: addDays(getTomorrow(), 5),
    description: 'Shoulder length, dark brown now. I’d like a warm copper like the second photo.',
    addressDetails: '3rd floor, bell “Papadaki”',
    photoIds: photos.map(({ id }) => id),
  });
  await app.open(`/appointments/${appointment.id}`, professional);
  await expect(app.getText(client.user.email)).toBeVisible();
  await capture('appointment-professional');
  await app.getButton(t('moreOptions')).click();
  await capture('appointment-menu');
  await app.getButton(t('close')).click();

  await app.getButton(t('appointments:cancel.action')).click();
  await page.getByRole('radio', { name: t('appointments:reasons.illness') }).click();
  await app.getField(t('appointments:cancel.note')).fill('I’m so sorry, I have the flu.');
  await capture('cancel-sheet');
  await app.getButton(t('appointments:cancel.confirm')).click();
  await expect(app.getText(t('appointments:cancelledBy.self'))).toBeVisible();
  await capture('appointment-cancelled');
});

test('rating an appointment with extreme values', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({
    displayName: LONG_NAME,
    profile: { sharesPhone: true },
  });
  const appointments: AppointmentDetail[] = [];
  for (const date of [getTomorrow(), addDays(getTomorrow(), 3)]) {
    const request = await testApi.createRequest(client, { date, hairLength: 'very_long' });
    const offer = await testApi.createOffer(professional, request, { priceCents: 200_000 });
    appointments.push(await testApi.acceptOffer(client, offer));
  }
  const endTime = new Date(appointments[0]!.end);
  await testApi.setClock(endTime);
  await page.clock.setSystemTime(endTime);
  await app.open('/client/calendar', client);
  const pendingButton = app.getButton(t('appointments:calendar.client.pendingCount', { count: 1 }));
  await expect(pendingButton).toBeVisible();
  await capture('calendar-extreme-values');
  await pendingButton.click();
  await capture('appointment-ended-client');

  await app.getButton(t('appointments:rate')).click();
  await capture('rating-sheet-empty');
  await app.getButton(t('reviews:rating.submit')).click();
  await capture('rating-sheet-field-error');
  await page.getByRole('radio', { name: t('reviews:starCount', { count: 4 }) }).click();
  await app.getField(t('reviews:rating.comment')).fill('Exactly the cut I asked for.');
  await capture('rating-sheet');
  await app.getButton(t('reviews:rating.submit')).click();
  await app.getButton(t('appointments:review.seeAll')).scrollIntoViewIfNeeded();
  await capture('appointment-rated');

  const reviewsPath = `/v1/professionals/${professional.user.id}/reviews`;
  const [review] = await testApi.listItems<{ id: string }>(client, reviewsPath);
  const text = 'Thank you! See you in six weeks.';
  await testApi.send(professional, 'POST', `/v1/reviews/${review!.id}/reply`, { text });
  await expect(app.getText(text)).toBeVisible();
  await capture('appointment-replied');
});

test('a hidden offer and its notice', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client);
  const offer = await testApi.createOffer(professional, request, { message: 'Pay me in advance.' });
  const reportInput = { targetType: 'offer', targetId: offer.id, reasonCode: 'spam' };
  const report = await testApi.send<{ id: string }>(client, 'POST', '/v1/reports', reportInput);
  const path = `/v1/moderation/reports/${report.id}/hide`;
  await testApi.send(testApi.moderator, 'POST', path, { reasonCode: 'spam' });
  await app.open('/professional/offers', professional);
  await expect(app.getText(t('offers:statusMessages.hidden_now'))).toBeVisible();
  await capture('offers-hidden');
  await app.getButton(new RegExp(`^${t('notifications:inbox')}`)).click();
  await expect(page.getByText(/Pay me in advance/)).toBeVisible();
  await capture('inbox-hidden-offer');
});

test('a cancellation after the other party cancelled', async ({
  app,
  page,
  testApi,
  t,
  capture,
}) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const { id } = await testApi.createAppointment(client, professional);
  await app.open(`/appointments/${id}`, client);
  await app.getButton(t('appointments:cancel.action')).click();
  await page.getByRole('radio', { name: t('appointments:reasons.illness') }).click();
  await app.getField(t('appointments:cancel.note')).fill('I’m so sorry, I have the flu.');
  await testApi.send(professional, 'POST', `/v1/appointments/${id}/cancel`, {});
  await expect(app.getText(t('appointments:cancel.closed.cancelled'))).toBeVisible();
  await capture('cancel-sheet-closed');
});

test('empty, loading and unavailable states', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  await page.addInitScript(() => localStorage.setItem('preview:notification-permission', 'denied'));
  await app.open('/client/calendar', client);
  await expect(app.getText(t('appointments:calendar.emptyUpcoming'))).toBeVisible();
  await capture('calendar-empty');
  await app.getButton(t('notifications:inbox')).click();
  await expect(app.getText(t('notifications:empty.title'))).toBeVisible();
  await capture('inbox-empty-permission-denied');

  const professional = await testApi.createProfessional();
  await page.goto(`/professionals/${professional.user.id}/reviews`);
  await expect(app.getText(t('reviews:empty.title'))).toBeVisible();
  await capture('reviews-empty');

  await page.route('**/v1/appointments/*', () => {});
  await page.goto(`/appointments/${client.user.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('appointment-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(app.getText(t('unavailable.title'))).toBeVisible();
  await capture('appointment-unavailable');
});

test('error and offline states', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  await testApi.createAppointment(client, await testApi.createProfessional());
  await page.route('**/v1/appointments?period=past*', (route) => route.abort());
  await app.open('/client/calendar', client);
  await page.getByRole('radio', { name: t('appointments:calendar.past') }).click();
  await expect(app.getText(t('loadFailed'))).toBeVisible();
  await capture('calendar-error');

  await page.getByRole('radio', { name: t('appointments:calendar.upcoming') }).click();
  await expect(app.getButton(/Sofia Nikolaou/)).toBeVisible();
  await app.goOffline();
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await capture('calendar-offline');
  await app.getButton(/Sofia Nikolaou/).click();
  await app.getButton(t('appointments:cancel.action')).click();
  await capture('appointment-offline');
});

test('a calendar whose second page is not loaded', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  await testApi.createAppointment(client, professional);
  await testApi.createAppointment(client, professional, { timeFrom: '12:00' });
  await page.route('**/v1/appointments?period=upcoming*', (route) => {
    const url = route.request().url();
    if (url.includes('cursor')) return route.abort();
    return route.continue({ url: url.replace('limit=100', 'limit=1') });
  });
  await app.open('/client/calendar', client);
  await expect(app.getText(t('restNotLoaded'))).toBeVisible();
  await capture('calendar-partial');
  const dayStrip = page.getByRole('radiogroup', { name: t('appointments:calendar.day') });
  await dayStrip.getByRole('radio').nth(3).click();
  await capture('calendar-day-not-loaded');
});
