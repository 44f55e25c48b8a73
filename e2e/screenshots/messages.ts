import { createPair } from '@/testing/conversations';
import { PHOTO_PATHS } from '@/testing/TestApi';

import { expect, test } from '../support/screenshotFixtures';

test('from a question to on my way', async ({ app, otherApp, page, testApi, t, capture }) => {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(client, { serviceType: 'colour' });
  await app.open('/client/messages', client);
  await capture('messages-empty');

  await otherApp.open(`/conversations/open?requestId=${request.id}`, professional);
  await otherApp.getButton(t('messages:quickReplies.ask_photo')).click();
  const offer = await testApi.createOffer(professional, request, { priceCents: 4800 });
  await app.open(`/requests/${request.id}`);
  await expect(app.getText(t('messages:questions'))).toBeVisible();
  await capture('request-questions');

  await page.getByRole('button', { name: t('messages:unreadCount', { count: 1 }) }).click();
  await app.getButton(t('addPhoto')).click();
  await app.chooseFiles(app.getButton(t('photoSource.library')), [PHOTO_PATHS[1]]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.getField(t('messages:composer.label')).fill('Dark brown, about four months ago.');
  await capture('conversation-composing');
  await app.getButton(t('messages:composer.send')).click();
  await expect(otherApp.getButton(t('messages:photo'))).toBeVisible();

  await otherApp.getField(t('messages:composer.label')).fill('Then it needs a gentle lift first.');
  await otherApp.getButton(t('messages:composer.send')).click();
  await expect(app.getText('Then it needs a gentle lift first.')).toBeVisible();
  await testApi.send(professional, 'PUT', `/v1/offers/${offer.id}`, { ...offer, priceCents: 6200 });
  await expect(app.getText(/62/).first()).toBeVisible();
  await capture('conversation-client');

  await app.getButton(t('messages:bar.reviewOffer')).click();
  await page.getByRole('alertdialog').getByRole('button', { name: /62/ }).click();
  await expect(otherApp.page.getByRole('heading', { name: 'Eleni P.' })).toBeVisible();
  await testApi.setClock(new Date(Date.parse(offer.proposedStart) - 30 * 60_000));
  await app.open(`/conversations/open?requestId=${request.id}`);
  await otherApp.page.reload();
  await otherApp.getButton(t('messages:quickReplies.on_my_way')).click();
  await expect(app.getText(t('messages:quickReplies.on_my_way'))).toHaveCount(2);
  await capture('conversation-on-the-day');
});

test('a professional’s conversations', async ({ app, testApi, t, capture }) => {
  const { client, professional, request, path, send } = await createPair(testApi);
  await app.open(path, professional);
  await capture('conversation-new');

  for (const text of ['Hi!', 'Is it dyed?', 'A photo would help.']) await send(professional, text);
  await expect(app.getText(t('errors:codes.unanswered_message_limit'))).toBeVisible();
  await capture('conversation-unanswered');

  await testApi.send(client, 'POST', `/v1/requests/${request.id}/cancel`);
  await expect(app.getText(t('messages:closed.request_cancelled'))).toBeVisible();
  await capture('conversation-closed');
});

test('a message that cannot be sent', async ({ app, page, testApi, t, capture }) => {
  const { client, professional, path, send } = await createPair(testApi);
  await send(professional, 'Is it dyed?');
  await app.open(path, client);
  await page.route('**/messages', (route) => route.abort());
  await app.getField(t('messages:composer.label')).fill('Call me on 691 234 5678');
  await app.getButton(t('messages:composer.send')).click();
  await capture('conversation-contact-warning');

  await page.getByRole('alertdialog').getByRole('button').first().click();
  await expect(app.getText(t('messages:status.unconfirmed'))).toBeVisible();
  await capture('conversation-failed');

  await app.goOffline();
  await app.getField(t('messages:composer.label')).fill('Or write to me here.');
  await expect(app.getButton(t('messages:composer.send'))).toBeDisabled();
  await capture('conversation-offline');
});

test('a reported message', async ({ app, page, testApi, t, capture }) => {
  const { client, professional, path, send } = await createPair(testApi);
  await send(professional, 'Is it dyed?');
  await send(client, 'No, never.');
  await send(professional, 'Book me outside the app.');
  await app.open(path, client);
  await app.getButton(t('moreOptions')).click();
  await app.getButton(t('messages:menu.report')).click();
  await capture('conversation-report');

  await app.getButton(/^Book me outside/).click();
  await page.getByRole('radio').first().click();
  await app.getButton(t('moderation:report.submit')).click();
  await expect(app.getText(t('moderation:report.sent'))).toBeVisible();
});

test('the demo’s conversations', async ({ app, page, testApi, capture }) => {
  await app.open('/professional/messages', await testApi.signIn('professional.gr@example.com'));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture('messages-professional');

  await page.getByRole('button').filter({ hasText: '48' }).click();
  await capture('conversation-professional');

  await app.open('/client/calendar', await testApi.signIn('client.gr@example.com'));
  await page.getByRole('tab').nth(1).click();
  await capture('messages-client');
});
