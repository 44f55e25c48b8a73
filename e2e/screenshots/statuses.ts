import { getTomorrow, PREMISES } from '@/testing/TestApi';
import { addDays } from '@/utils/time';

import { expect, test } from '../support/screenshotFixtures';

// Away from the demo data and the other captures.
const VOLOS = { lat: 39.3622, lng: 22.9422 };
const VOLOS_AREA = { areaLat: VOLOS.lat, areaLng: VOLOS.lng };

test('an offer whose start has passed', async ({ app, page, testApi, t, capture }) => {
  const professional = await testApi.createProfessional({ profile: VOLOS_AREA });
  const request = await testApi.createRequest(await testApi.createClient(), VOLOS);
  const offer = await testApi.createOffer(professional, request);
  await testApi.setClock(new Date(Date.parse(offer.proposedStart) + 10 * 60_000));

  await app.open('/professional/nearby', professional);
  await app.getButton(t('notNow')).click();
  await capture('nearby-start-passed');
  await app.open(`/nearby/${request.id}`, professional);
  await expect(app.getButton(t('offers:pickNewTime'))).toBeVisible();
  await capture('request-start-passed');
  await app.getButton(t('offers:pickNewTime')).click();
  await app.getButton(t('offers:form.allTimes')).click();
  await page.getByRole('dialog').getByRole('radio', { name: '10:30' }).click();
  await capture('offer-form-short-notice');

  await page.route('**/offer-options?*', (route) => route.abort());
  await app.getField(t('offers:form.durationInMinutes')).fill('65');
  await expect(app.getText(t('offers:form.scheduleUnknown'))).toBeVisible();
  await capture('offer-form-schedule-unknown');
});

test('past and cancelled bookings', async ({ app, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ profile: VOLOS_AREA });
  const past = await testApi.createAppointment(client, professional, VOLOS);
  const date = addDays(getTomorrow(), 20);
  const cancelled = await testApi.createAppointment(client, professional, { ...VOLOS, date });
  await testApi.send(client, 'POST', `/v1/appointments/${cancelled.id}/cancel`, {});
  await app.open(`/nearby/${past.requestId}/offer`, professional);
  await expect(app.getText(t('offers:statusMessages.accepted'))).toBeVisible();
  await capture('offer-form-accepted');
  await testApi.setClock(`${addDays(getTomorrow(), 3)}T10:00:00Z`);

  await app.open('/professional/offers', professional);
  await expect(app.getText(t('offers:statusMessages.appointmentCompleted'))).toBeVisible();
  await capture('my-offers-after-booking');
  await app.openTab(t('tabs.calendar'));
  await app.getButton(t('schedule:showList')).click();
  await page.getByRole('radio', { name: t('appointments:calendar.past') }).click();
  await capture('calendar-cancelled-ahead');
  await app.open('/earlier-requests', client);
  await expect(app.getText(t('requests:statuses.appointmentEnded'))).toBeVisible();
  await capture('my-requests-past-visit');
});

test('appointments at previous premises', async ({ app, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({ profile: PREMISES });
  const request = await testApi.createRequest(client);
  const offer = await testApi.createOffer(professional, request, { placeType: 'premises' });
  await testApi.acceptOffer(client, offer);
  const newPremises = { ...PREMISES, premisesAddress: 'Skoufa 32' };
  await testApi.send(professional, 'PUT', '/v1/me/profile', newPremises);

  await app.open('/profile/premises', professional);
  await expect(app.getButton(t('profileEditor:premises.move.action'))).toBeVisible();
  await capture('premises-movable-appointments');
  await app.getButton(t('profileEditor:premises.move.action')).click();
  await capture('premises-move-dialog');
});
