import { expect, test } from '../support/screenshotFixtures';

test('the moderator’s lists', async ({ app, testApi, t, capture }) => {
  const selectList = (name: string) =>
    app.page.getByRole('radio', { name: t(`moderation:lists.${name}.label`) }).click();
  const getDecisionButton = (name: string) =>
    app.getButton(t(`moderation:decisions.${name}.label`)).first();
  await app.open('/moderator/queue', testApi.moderator!);
  await expect(getDecisionButton('verify')).toBeVisible();
  await capture('queue-verifications');

  await getDecisionButton('verify').click();
  await capture('queue-verify');
  await app.getButton(t('notNow')).click();
  await getDecisionButton('reject').click();
  await capture('queue-reject');
  await app.getButton(t('close')).click();
  await app.getText(t('profileEditor:documents.openPhoto')).first().click();
  await capture('queue-document');
  await app.getButton(t('close')).click();

  await selectList('reports');
  await expect(getDecisionButton('hide')).toBeVisible();
  await capture('queue-reports');
  await getDecisionButton('suspend').click();
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: t('moderation:decisions.suspend.label') })
    .click();
  await capture('queue-suspend-field-error');
  await app.getButton(t('close')).click();

  await app.openTab(t('tabs.hidden'));
  await expect(getDecisionButton('restore')).toBeVisible();
  await capture('hidden-items');
  await selectList('accounts');
  await capture('hidden-accounts');
});

test('the moderator’s empty and failed lists', async ({ app, testApi, t, capture }) => {
  await app.open('/moderator/settings', testApi.moderator!);
  await app.page.route('**/v1/moderation/verifications*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await app.page.route('**/v1/moderation/counts', (route) =>
    route.fulfill({ json: { verificationCount: 0, reportCount: 0, disputeCount: 0 } }),
  );
  await app.page.route('**/v1/moderation/hidden-items*', (route) => route.abort());
  await app.openTab(t('tabs.queue'));
  await expect(app.getText(t('moderation:lists.verifications.emptyTitle'))).toBeVisible();
  await capture('queue-empty');

  await app.openTab(t('tabs.hidden'));
  await expect(app.getButton(t('retry'))).toBeVisible();
  await capture('hidden-error');
});

test('reporting and blocking', async ({ app, testApi, t, capture }) => {
  const request = await testApi.createRequest(await testApi.createClient({ country: 'NL' }));
  await app.open(`/nearby/${request.id}`, await testApi.createProfessional({ country: 'NL' }));
  const menuButtons = app.page.getByRole('dialog').getByRole('button');

  await app.getButton(t('moreOptions')).click();
  await menuButtons.nth(1).click();
  await app.page.getByRole('radio', { name: t('moderation:reasons.spam') }).click();
  await capture('report');
  await app.getButton(t('moderation:report.submit')).click();

  await app.getButton(t('moreOptions')).click();
  await menuButtons.last().click();
  await expect(app.getText(t('moderation:block.titles.client'))).toBeVisible();
  await capture('block');
});
