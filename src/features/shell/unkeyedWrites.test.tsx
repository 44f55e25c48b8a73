/** Applies a double press and a lost response to the writes that have no idempotency key. */
import { fireEvent, screen } from '@testing-library/react-native';

import { dropResponses, pressTwice } from '@/testing/faults';
import { enterText, pressControl } from '@/testing/interactions';
import { testApi } from '@/testing/renderApp';
import { getTomorrow, PREMISES } from '@/testing/TestApi';
import {
  createRequest,
  openPortfolioImage,
  openScreen,
  type WriteCase,
} from '@/testing/writeCases';

async function openBusyPeriod() {
  const actor = await testApi.createProfessional();
  const date = getTomorrow();
  const body = { start: `${date}T09:00Z`, end: `${date}T10:00Z`, label: 'Dentist' };
  await testApi.send(actor, 'POST', '/v1/me/busy-periods', body);
  await openScreen(actor, '/professional/calendar', /Choose a date/);
  fireEvent.changeText(screen.getByTestId('date-time-input'), date);
  await pressControl(/Dentist/);
}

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
  {
    route: 'PUT /v1/me/busy-periods/*',
    button: 'Save',
    async arrange() {
      await openBusyPeriod();
      await enterText('Label (optional)', 'Doctor');
    },
  },
  {
    route: 'DELETE /v1/me/busy-periods/*',
    button: 'Delete',
    async arrange() {
      await openBusyPeriod();
      await pressControl('Delete blocked time');
    },
  },
  {
    route: 'PUT /v1/me/working-hours',
    button: 'Save',
    async arrange() {
      await openScreen(await testApi.createProfessional(), '/working-hours');
      await pressControl(/I work set hours/, 'switch');
    },
  },
];

test.each(UNKEYED_WRITES)('$route from $button is sent once and reported', async (writeCase) => {
  await writeCase.arrange();
  const requests = dropResponses(writeCase.route);

  await pressTwice(writeCase.button);

  await screen.findByText(/may already have gone through/);
  expect(requests).toHaveLength(1);
});
