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
