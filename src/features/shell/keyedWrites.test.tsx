/** Applies a double press and a lost response to the writes that have an idempotency key. */
import { screen } from '@testing-library/react-native';

import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { dropResponses, pressTwice } from '@/testing/faults';
import { enterText, pressControl } from '@/testing/interactions';
import { testApi } from '@/testing/renderApp';
import { getTomorrow } from '@/testing/TestApi';
import {
  createRequest,
  openPortfolioImage,
  openScreen,
  type WriteCase,
} from '@/testing/writeCases';

setUpDedicatedServer();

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

async function createClientProposal() {
  const booking = await createBooking('scheduled');
  const body = { start: `${getTomorrow()}T14:00Z` };
  await testApi.send(booking.client, 'POST', `/v1${booking.path}/reschedule-proposals`, body);
  return booking;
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

const KEYED_WRITES: (WriteCase & { successMessage: string })[] = [
  {
    route: 'POST /v1/requests/*/publish',
    button: 'Open to everyone',
    successMessage: 'Improve your chances',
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
    successMessage: 'Your review',
    async arrange() {
      const { client, path } = await createBooking('completed');
      await openScreen(client, path, /^Rate/);
      await pressControl(/^5/, 'radio');
    },
  },
  {
    route: 'POST /v1/reviews/*/reply',
    button: 'Post reply',
    successMessage: 'Thank you.',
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
    successMessage: 'You withdrew this offer',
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
    successMessage: 'This request was cancelled. Post it again whenever you like.',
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
    successMessage: 'Completed',
    async arrange() {
      const { professional, path } = await createBooking('ended');
      await openScreen(professional, path);
    },
  },
  {
    route: 'POST /v1/me/verification',
    button: 'Submit for verification',
    successMessage: 'Your account is awaiting verification',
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
  {
    route: 'POST /v1/reschedule-proposals/*/decline',
    button: 'Decline',
    successMessage: 'Declined. The current time stays.',
    async arrange() {
      const { professional, path } = await createClientProposal();
      await openScreen(professional, path);
    },
  },
  {
    route: 'POST /v1/reschedule-proposals/*/withdraw',
    button: 'Withdraw',
    successMessage: 'Withdrawn. The current time stays.',
    async arrange() {
      const { client, path } = await createClientProposal();
      await openScreen(client, path);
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
