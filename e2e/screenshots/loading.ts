import type { SignedIn } from '@/api/generated';

import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/screenshotFixtures';

// No response arrives, so the ID need not exist.
const ID = '00000000-0000-4000-8000-000000000000';

const SCREEN_PATHS = {
  client: {
    home: '/client/requests',
    request: `/requests/${ID}`,
    compare: `/requests/${ID}/compare`,
    professional: `/professionals/${ID}`,
    reviews: `/professionals/${ID}/reviews`,
    calendar: '/client/calendar',
    messages: '/client/messages',
    conversation: `/conversations/${ID}`,
    inbox: '/inbox',
    blocks: '/account/blocks',
  },
  professional: {
    'nearby-request': `/nearby/${ID}`,
    'offer-form': `/nearby/${ID}/offer`,
    'my-offers': '/professional/offers',
    profile: '/profile',
    'profile-about': '/profile/about',
    'profile-area': '/profile/area',
    'profile-portfolio': '/profile/portfolio',
  },
  moderator: { queue: '/moderator/queue', hidden: '/moderator/hidden' },
};

async function captureSkeletons(
  app: AppPage,
  actor: SignedIn,
  capture: (name: string) => Promise<void>,
) {
  await app.page.route('**/v1/**', () => {});
  for (const [name, path] of Object.entries(SCREEN_PATHS[actor.user.role])) {
    await app.open(path, actor);
    await expect(app.page.getByRole('progressbar').first()).toBeVisible();
    await capture(`${name}-loading`);
  }
}

test('a client’s skeletons', async ({ app, testApi, capture }) => {
  await captureSkeletons(app, await testApi.createClient(), capture);
});

test('a professional’s skeletons', async ({ app, testApi, capture }) => {
  await captureSkeletons(app, await testApi.createProfessional(), capture);
});

test('a moderator’s skeletons', async ({ app, testApi, capture }) => {
  await captureSkeletons(app, testApi.moderator!, capture);
});

test('offline without cached data', async ({ app, testApi, t, capture }) => {
  await app.open('/client/settings', await testApi.createClient());
  await app.goOffline();
  await expect(app.getText(t('offline.banner'))).toBeVisible();
  await app.getButton(t('settings:blockedPeople')).click();
  await expect(app.getText(t('offline.title'))).toBeVisible();
  await capture('blocks-offline');
});

test('submitting', async ({ app, t, capture }) => {
  await app.open('/welcome');
  await app.page.route('**/v1/auth/codes', () => {});
  await app.getField(t('auth:email')).fill('eleni@example.com');
  await app.getButton(t('auth:welcome.sendCode')).click();
  await capture('welcome-submitting');
});
