/** Applies a double press and a lost response to each write that has no such test of its own. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SignedIn } from '@/api';
import { startDevServer, type DevServer } from '@/testing/devServer';
import { dropResponses, pressTwice } from '@/testing/faults';
import { renderApp } from '@/testing/renderApp';
import { PREMISES, TestApi } from '@/testing/TestApi';

let server: DevServer;
let testApi: TestApi;

// These cases move the server's clock and read the moderation queue, so they need their own server.
beforeAll(async () => {
  server = await startDevServer({ hasDemoData: false });
  testApi = await TestApi.connect(server.url);
});
afterEach(() => testApi.setClock(new Date()));
afterAll(() => server.stop());

async function openScreen(actor: SignedIn, path: string, ...buttonNames: (string | RegExp)[]) {
  await renderApp({ path, actor, apiUrl: server.url });
  for (const name of buttonNames) await pressControl(name);
}

async function pressControl(name: string | RegExp, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function createRequest() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  return { client, professional, request: await testApi.createRequest(client) };
}

async function createDirectRequest() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  const overrides = { invitedProfessionalId: professional.user.id };
  return { client, professional, request: await testApi.createRequest(client, overrides) };
}

async function createBooking(status: 'scheduled' | 'ended' | 'completed') {
  const { client, professional, request } = await createRequest();
  const offer = await testApi.createOffer(professional, request);
  const { id, end } = await testApi.acceptOffer(client, offer);
  if (status !== 'scheduled') await testApi.setClock(end);
  if (status === 'completed') {
    await testApi.send(professional, 'POST', `/v1/appointments/${id}/complete`);
  }
  return { client, professional, path: `/appointments/${id}` };
}

async function openPortfolioImage(...buttonNames: string[]) {
  const actor = await testApi.createProfessional();
  const { id: uploadId } = await testApi.upload(actor, 'portfolio');
  await testApi.send(actor, 'POST', '/v1/me/portfolio', { uploadId });
  await openScreen(actor, '/profile/portfolio', 'Photo 1 of 1', ...buttonNames);
}

async function createReport() {
  const { professional, request } = await createRequest();
  const body = { targetType: 'request', targetId: request.id, reasonCode: 'off_topic' };
  const { id } = await testApi.send<{ id: string }>(professional, 'POST', '/v1/reports', body);
  return id;
}

function sendDecision(path: string) {
  return testApi.send(testApi.moderator, 'POST', `/v1/moderation/${path}`, { reason: 'Spam.' });
}

type WriteCase = { route: string; button: string | RegExp; arrange: () => Promise<unknown> };

const KEYED_WRITES: (WriteCase & { successMessage: string })[] = [
  {
    route: 'POST /v1/requests/*/publish',
    button: 'Open to everyone',
    successMessage: 'Stylists nearby can now send offers.',
    async arrange() {
      const { client, request } = await createDirectRequest();
      await openScreen(client, `/requests/${request.id}`, 'Open to everyone nearby');
    },
  },
  {
    route: 'POST /v1/requests/*/repost',
    button: 'Find another stylist',
    successMessage: 'Posted again. Stylists nearby are being told.',
    async arrange() {
      const { client, professional, path } = await createBooking('scheduled');
      await testApi.send(professional, 'POST', `/v1${path}/cancel`, {});
      await openScreen(client, path);
    },
  },
  {
    route: 'POST /v1/requests/*/offers',
    button: 'Send offer',
    successMessage: 'Offer sent',
    async arrange() {
      const { professional, request } = await createRequest();
      await openScreen(professional, `/nearby/${request.id}/offer`);
      await enterText('Price in euros', '40');
    },
  },
  {
    route: 'POST /v1/appointments/*/review',
    button: 'Post review',
    successMessage: 'Thanks for your review',
    async arrange() {
      const { client, path } = await createBooking('completed');
      await openScreen(client, path, /^Rate/);
      await pressControl(/^5/, 'radio');
    },
  },
  {
    route: 'POST /v1/reviews/*/reply',
    button: 'Post reply',
    successMessage: 'Your reply is posted',
    async arrange() {
      const { client, professional, path } = await createBooking('completed');
      await testApi.send(client, 'POST', `/v1${path}/review`, { stars: 5 });
      await openScreen(professional, `/professionals/${professional.user.id}/reviews`, /^Reply/);
      await enterText('Your reply', 'Thank you.');
    },
  },
  {
    route: 'POST /v1/reports',
    button: 'Send report',
    successMessage: 'Thank you. We’ll look into it.',
    async arrange() {
      const { professional, request } = await createRequest();
      await openScreen(professional, `/nearby/${request.id}`, 'More options', /^Report/);
      await pressControl('Spam or a scam', 'radio');
    },
  },
  {
    route: 'POST /v1/me/blocks',
    button: 'Block',
    successMessage: 'Blocked. You can undo this in Settings.',
    async arrange() {
      const { professional, request } = await createRequest();
      await openScreen(professional, `/nearby/${request.id}`, 'More options', /^Block/);
    },
  },
  {
    route: 'POST /v1/offers/*/withdraw',
    button: 'Withdraw offer',
    successMessage: 'Offer withdrawn',
    async arrange() {
      const { professional, request } = await createRequest();
      await testApi.createOffer(professional, request);
      await openScreen(professional, `/nearby/${request.id}`, 'Withdraw');
    },
  },
  {
    route: 'POST /v1/requests/*/decline',
    button: 'Decline request',
    successMessage: 'Request declined',
    async arrange() {
      const { professional, request } = await createDirectRequest();
      await openScreen(professional, `/nearby/${request.id}`, 'Decline');
    },
  },
  {
    route: 'POST /v1/requests/*/cancel',
    button: 'Cancel request',
    successMessage: 'Request cancelled',
    async arrange() {
      const { client, request } = await createRequest();
      await openScreen(client, `/requests/${request.id}`, 'More options', 'Cancel request');
    },
  },
  {
    route: 'POST /v1/appointments/*/cancel',
    button: 'Yes, cancel it',
    successMessage: 'The appointment is cancelled',
    async arrange() {
      const { client, path } = await createBooking('scheduled');
      await openScreen(client, path, 'Cancel appointment');
    },
  },
  {
    route: 'POST /v1/appointments/*/complete',
    button: 'Mark completed',
    successMessage: 'Marked as completed',
    async arrange() {
      const { professional, path } = await createBooking('ended');
      await openScreen(professional, path);
    },
  },
  {
    route: 'POST /v1/me/verification',
    button: 'Submit for verification',
    successMessage: 'Submitted. We’ll let you know.',
    async arrange() {
      const actor = await testApi.createProfessional({ verification: 'pending' });
      await sendDecision(`verifications/${actor.user.id}/reject`);
      await openScreen(actor, '/profile');
    },
  },
  // Every decision of a moderator is sent by one of two buttons: with a confirmation or a reason.
  {
    route: 'POST /v1/moderation/verifications/*/approve',
    button: 'Verify stylist',
    successMessage: 'The stylist is verified.',
    async arrange() {
      await testApi.createProfessional({ verification: 'pending' });
      await openScreen(testApi.moderator!, '/moderator/queue', 'Verify stylist');
    },
  },
  {
    route: 'POST /v1/moderation/verifications/*/withdraw',
    button: 'Withdraw verification',
    successMessage: 'The verification is withdrawn.',
    async arrange() {
      const { user } = await testApi.createProfessional();
      await openScreen(testApi.moderator!, `/accounts/${user.id}`, 'Withdraw verification');
      await pressControl('Forged or stolen documents', 'radio');
    },
  },
  {
    route: 'POST /v1/moderation/accounts/*/suspend',
    button: 'Suspend account',
    successMessage: 'The account is suspended.',
    async arrange() {
      await sendDecision(`reports/${await createReport()}/hide`);
      await openScreen(testApi.moderator!, '/moderator/hidden', 'Suspend account');
      await pressControl('Spam or a scam', 'radio');
    },
  },
  {
    route: 'DELETE /v1/me/portfolio/*',
    button: 'Delete',
    successMessage: 'Show your work',
    arrange: () => openPortfolioImage('Delete photo'),
  },
];

const UNKEYED_WRITES: WriteCase[] = [
  {
    route: 'PUT /v1/me/email',
    button: 'Change address',
    async arrange() {
      await openScreen(await testApi.createClient(), '/account/email');
      await enterText('New email address', 'new.address@example.com');
      await pressControl('Send codes');
      await enterText('Code sent to your current address', '123456');
      await enterText('Code sent to your new address', '123456');
    },
  },
  {
    route: 'PUT /v1/offers/*',
    button: 'Save changes',
    async arrange() {
      const { professional, request } = await createRequest();
      await testApi.createOffer(professional, request);
      await openScreen(professional, `/nearby/${request.id}/offer`);
      await enterText('Price in euros', '45');
    },
  },
  {
    route: 'PATCH /v1/me',
    button: 'Save',
    async arrange() {
      await openScreen(await testApi.createClient(), '/account/details');
      await enterText('Full name', 'Eleni Georgiou');
    },
  },
  {
    route: 'DELETE /v1/me/blocks/*',
    button: /^Unblock/,
    async arrange() {
      const { client, professional } = await createRequest();
      const body = { targetType: 'professional', targetId: professional.user.id };
      await testApi.send(client, 'POST', '/v1/me/blocks', body);
      await openScreen(client, '/account/blocks');
    },
  },
  {
    route: 'PUT /v1/me/profile',
    button: 'Save',
    arrange: async () => openScreen(await testApi.createProfessional(), '/profile/about'),
  },
  {
    route: 'PUT /v1/me/profile',
    button: 'Remove address',
    async arrange() {
      const actor = await testApi.createProfessional({ profile: PREMISES });
      await openScreen(actor, '/profile/premises', 'Remove salon');
    },
  },
  {
    route: 'PUT /v1/me/profile',
    button: 'Remove profile photo',
    async arrange() {
      const actor = await testApi.createProfessional();
      const { id: avatarId } = await testApi.upload(actor, 'avatar');
      await testApi.send(actor, 'PUT', '/v1/me/profile', { avatarId });
      await openScreen(actor, '/profile/about');
    },
  },
  { route: 'PATCH /v1/me/portfolio/*', button: 'Save', arrange: () => openPortfolioImage() },
  {
    route: 'DELETE /v1/me/verification/documents/*',
    button: 'Remove document',
    async arrange() {
      const actor = await testApi.createProfessional({ verification: 'unsubmitted' });
      const { id: uploadId } = await testApi.upload(actor, 'document');
      await testApi.send(actor, 'PUT', '/v1/me/verification/documents/id', { uploadId });
      await openScreen(actor, '/profile/documents', 'More options', 'Remove document');
    },
  },
  {
    route: 'PUT /v1/me/calendar-feed',
    button: 'Create my link',
    arrange: async () => openScreen(await testApi.createProfessional(), '/account/calendar-feed'),
  },
  {
    route: 'DELETE /v1/me/calendar-feed',
    button: 'Turn off',
    async arrange() {
      const actor = await testApi.createProfessional();
      await testApi.send(actor, 'PUT', '/v1/me/calendar-feed');
      await openScreen(actor, '/account/calendar-feed', 'Turn off the link');
    },
  },
];

test.each(KEYED_WRITES)('$route succeeds with one key', async (writeCase) => {
  await writeCase.arrange();
  const requests = dropResponses(writeCase.route, 1);

  await pressTwice(writeCase.button);

  await screen.findByText(writeCase.successMessage);
  const keys = requests.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test.each(UNKEYED_WRITES)('$route from $button is sent once and reported', async (writeCase) => {
  await writeCase.arrange();
  const requests = dropResponses(writeCase.route);

  await pressTwice(writeCase.button);

  await screen.findByText(/We can’t reach Koupé/);
  expect(requests).toHaveLength(1);
});
