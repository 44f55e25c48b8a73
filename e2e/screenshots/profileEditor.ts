import { PHOTO_PATHS, PREMISES } from '@/testing/TestApi';

import { expect, test } from '../support/screenshotFixtures';

test('a new professional’s checklist', async ({ app, testApi, t, capture }) => {
  const professional = await testApi.createProfessional({
    verification: 'unsubmitted',
    country: 'NL',
    displayName: 'Anne-Marie van der Heijden tot Oudegein-van Zuylen Nijevelt',
  });
  const saveButton = app.getButton(t('profileEditor:saveAndContinue'));
  await app.open('/profile', professional);
  await expect(app.getText(t('profileEditor:sections.required'))).toBeVisible();
  await capture('profile-unsubmitted');

  await app.getButton(t('profileEditor:about.prompt')).click();
  await saveButton.click();
  await capture('profile-about-field-error');
  await app.getField(t('profileEditor:about.bio')).fill('Twaalf jaar ervaring met krullen.');
  await saveButton.click();

  await app.page.getByRole('checkbox', { name: t('services.cut') }).click();
  await capture('profile-services');
  await saveButton.click();

  await expect(app.getText(t('profileEditor:area.radius'))).toBeVisible();
  await capture('profile-area');
  await saveButton.click();

  await expect(app.getText(t('profileEditor:documents.bsnTitle'))).toBeVisible();
  await capture('profile-documents-empty');
  const getFileButton = (kind: string) =>
    app.getButton(
      `${t('profileEditor:documents.chooseFile')}: ${t(`profileEditor:documents.kinds.${kind}`)}`,
    );
  await app.chooseFiles(getFileButton('id'), [PHOTO_PATHS[0]]);
  await expect(app.getText(t('profileEditor:documents.added'))).toBeVisible();
  await app.goOffline();
  await app.chooseFiles(getFileButton('licence'), [PHOTO_PATHS[1]]);
  await expect(app.getButton(t('retry'))).toBeVisible();
  await capture('profile-documents-failed');
  await app.goOnline();
  await expect(app.getText(t('offline.banner'))).toBeHidden();
  await app.getButton(t('retry')).click();
  await expect(app.getText(t('profileEditor:documents.added'))).toHaveCount(2);
  await capture('profile-documents');

  await app.getButton(t('profileEditor:verification.submit')).click();
  await expect(app.getText(t('profileEditor:verification.pending.title'))).toBeVisible();
  await capture('profile-pending');

  const path = `/v1/moderation/verifications/${professional.user.id}/reject`;
  await testApi.send(testApi.moderator, 'POST', path, { reason: 'Je diploma is onscherp.' });
  await app.page.reload();
  await expect(app.getText(t('profileEditor:verification.rejected.title'))).toBeVisible();
  await capture('profile-rejected');
});

test('a verified professional’s profile', async ({ app, testApi, t, capture }) => {
  await app.open('/profile', await testApi.signIn('professional.gr@example.com'));
  await expect(app.getButton(t('profileEditor:viewAsClient'))).toBeVisible();
  await capture('profile-verified');
  for (const section of ['about', 'area', 'premises', 'documents', 'portfolio']) {
    await app.getButton(new RegExp(`^${t(`profileEditor:${section}.title`)}`)).click();
    await capture(`profile-${section}-verified`);
    if (section !== 'portfolio') await app.getButton(t('back')).first().click();
  }

  await app.getButton(new RegExp(`^${t('photoPosition', { position: 1, total: '' })}`)).click();
  await capture('profile-portfolio-photo');
  await app.getButton(t('profileEditor:portfolio.delete')).click();
  await capture('profile-portfolio-deletion');
});

test('portfolio uploads and premises removal', async ({ app, testApi, t, capture }) => {
  const professional = await testApi.createProfessional({ profile: PREMISES });
  await app.open('/profile/portfolio', professional);
  await expect(app.getText(t('profileEditor:portfolio.emptyTitle'))).toBeVisible();
  await capture('profile-portfolio-empty');

  // The first upload succeeds, the second fails and the rest stay pending.
  let uploadCount = 0;
  await app.page.route('**/v1/uploads', async (route) => {
    uploadCount += 1;
    if (uploadCount === 1) await route.continue();
    if (uploadCount === 2) await route.abort();
  });
  await app.getButton(t('profileEditor:portfolio.add')).click();
  await app.chooseFiles(app.getButton(t('photoSource.library')), PHOTO_PATHS);
  await expect(app.getText(t('profileEditor:portfolio.failed'))).toBeVisible();
  await capture('profile-portfolio-uploading');

  await app.page.goto('/profile/premises');
  await app.getButton(t('profileEditor:premises.remove')).click();
  await capture('profile-premises-removal');
});
