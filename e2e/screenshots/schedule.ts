import { addDays, getToday, TIME_ZONES } from '@/utils/time';

import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/screenshotFixtures';

const DEMO_EMAIL = 'professional.gr@example.com';

function getDate(dayOffset: number) {
  return addDays(getToday(TIME_ZONES.GR), dayOffset);
}

async function pickValue(app: AppPage, buttonName: string, value: string, confirmLabel: string) {
  await app.getButton(new RegExp(buttonName)).click();
  await app.page.getByTestId('date-time-input').fill(value);
  await app.getButton(confirmLabel).click();
}

test('the day', async ({ app, page, testApi, t, capture }) => {
  const openDay = (dayOffset: number) =>
    pickValue(app, t('schedule:week.chooseDate'), getDate(dayOffset), t('pickers:confirm'));
  await app.open('/professional/calendar', await testApi.signIn(DEMO_EMAIL));
  const pendingText = t('appointments:calendar.professional.pendingCount', { count: 2 });
  await expect(app.getButton(pendingText)).toBeVisible();
  await capture('schedule-today');
  await openDay(8);
  await capture('schedule-day-off');
  await openDay(4);
  await capture('schedule-day');
  await app.getButton(/15:45–/).evaluate((block) => block.scrollIntoView({ block: 'center' }));
  await capture('schedule-tight-travel');
  await app.getButton(/10:30–/).click();
  await capture('schedule-gap');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('schedule:busyPeriod.add') })
    .click();
  await page.getByRole('switch').click();
  await expect(app.getText(t('schedule:busyPeriod.overlapTitle'))).toBeVisible();
  await capture('busy-period-overlap');

  await app.goOffline();
  await page.goto('/professional/calendar');
  await expect(app.getButton(t('schedule:hours.title'))).toBeVisible();
  await capture('schedule-offline');
  await openDay(4);
  await app.getButton(/15:45–/).click();
  await expect(app.getButton(t('schedule:busyPeriod.delete'))).toBeVisible();
  await capture('busy-period-offline');
  await app.getButton(t('close')).click();
  await openDay(40);
  await capture('schedule-offline-not-loaded');
});

test('blocking time', async ({ app, page, testApi, t, capture }) => {
  const professional = await testApi.createProfessional();
  const client = await testApi.createClient();
  await testApi.createAppointment(client, professional);
  await testApi.createOffer(professional, await testApi.createRequest(client), { time: '12:00' });
  await app.open(`/busy-period?date=${getDate(1)}`, professional);
  await page.getByRole('radio', { name: t('schedule:busyPeriod.presets.ownClient') }).click();
  await capture('busy-period');
  await page.getByRole('radio', { name: t('schedule:busyPeriod.placeKinds.address') }).click();
  await pickValue(app, t('schedule:busyPeriod.end.time'), '08:00', t('pickers:confirm'));
  await app.getButton(t('save')).click();
  await capture('busy-period-errors');

  await page.getByRole('radio', { name: t('schedule:busyPeriod.placeKinds.none') }).click();
  await page.getByRole('switch').click();
  await app.getButton(t('save')).click();
  await capture('busy-period-withdrawal');
  await app.getButton(t('schedule:withdrawal.confirm')).click();
  await expect(app.getText(t('schedule:move.title', { count: 1 }))).toBeVisible();
  await capture('busy-period-move');
  await app.getButton(new RegExp(`^${t('schedule:move.action')}`)).click();
  await capture('busy-period-move-sheet');
});

test('working hours', async ({ app, page, testApi, t, capture }) => {
  await app.open('/working-hours', await testApi.createProfessional());
  await capture('working-hours-off');
  await page.getByRole('switch').click();
  const weekday = t('schedule:hours.weekdays.tuesday');
  await app.getButton(`${t('schedule:hours.addBreak')}: ${weekday}`).click();
  await capture('working-hours');
  await pickValue(
    app,
    `${t('schedule:hours.to', { weekday })}: 13:00`,
    '15:00',
    t('pickers:confirm'),
  );
  await app.getButton(t('save')).click();
  await capture('working-hours-overlap');
});
