import type { OpenReport } from '@/api';

import { expect, test } from '../support/screenshotFixtures';

test('the overview and an account', async ({ app, testApi, t, capture }) => {
  await app.open('/moderator/overview', testApi.moderator!);
  await expect(app.getText(t('desk:overview.byTown'))).toBeVisible();
  await capture('overview');

  await app.getButton(t('desk:lookup.title')).click();
  const field = app.page.getByLabel(t('desk:lookup.label'));
  await field.fill('nobody@example.com');
  await field.press('Enter');
  await expect(app.getText(t('desk:lookup.emptyTitle'))).toBeVisible();
  await capture('lookup-empty');

  await field.fill('professional.gr@example.com');
  await field.press('Enter');
  const withdrawButton = app.getButton(t('moderation:decisions.withdraw.label'));
  await expect(withdrawButton).toBeVisible();
  await capture('account');

  await app.page.getByRole('radio', { name: t('desk:history.decisions.label') }).click();
  await capture('account-decisions');
  await withdrawButton.click();
  await capture('account-withdraw');
});

test('the overview without requests', async ({ app, testApi, t, capture }) => {
  await app.open('/moderator/settings', testApi.moderator!);
  await app.page.route('**/v1/moderation/overview', (route) =>
    route.fulfill({ json: { total: { requestCount: 0 }, towns: [] } }),
  );
  await app.openTab(t('tabs.overview'));
  await expect(app.getText(t('desk:overview.emptyTitle'))).toBeVisible();
  await capture('overview-empty');
});

test('reports on people and appointments', async ({ app, testApi, t, capture }) => {
  await app.open('/moderator/settings', testApi.moderator!);
  await app.page.route('**/v1/moderation/reports*', async (route) => {
    const { items }: { items: OpenReport[] } = await (await route.fetch()).json();
    const reports = ['appointment', 'person'].map((type) =>
      items.findLast(({ targetType }) => targetType === type),
    );
    await route.fulfill({ json: { items: reports, nextCursor: null } });
  });
  await app.openTab(t('tabs.queue'));
  await app.page.getByRole('radio', { name: t('moderation:lists.reports.label') }).click();
  await expect(app.getButton(t('moderation:decisions.handle.label'))).toBeVisible();
  await capture('queue-conduct-reports');
});
