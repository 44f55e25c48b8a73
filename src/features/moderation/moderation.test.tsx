import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { OpenReport, OwnProfile, SignedIn } from '@/api';
import { Sheet } from '@/components';
import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { delayRoute, replaceResponses } from '@/testing/faults';
import { enterText, pressButton, pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { createRequest } from '@/testing/writeCases';

setUpDedicatedServer();

function openApp(path: string, actor = testApi.moderator!) {
  return renderApp({ path, actor });
}

async function pressInCard(testId: string, name: string) {
  fireEvent.press(within(await screen.findByTestId(testId)).getByRole('button', { name }));
}

/** A dialog or sheet repeats the label of the button that opened it, and is rendered last. */
async function pressInOverlay(title: string, name: string) {
  await screen.findByRole('heading', { name: title });
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
}

function getProfile(professional: SignedIn) {
  return testApi.send<OwnProfile>(professional, 'GET', '/v1/me/profile');
}

async function findReport(targetId: string) {
  const reports = await testApi.listItems<OpenReport>(testApi.moderator!, '/v1/moderation/reports');
  return reports.find((report) => report.targetId === targetId);
}

async function createReportedRequest() {
  const client = await testApi.createClient();
  const request = await testApi.createRequest(client);
  const reportInput = { targetType: 'request', targetId: request.id, reasonCode: 'off_topic' };
  const reporter = await testApi.createProfessional();
  const report = await testApi.send<{ id: string }>(reporter, 'POST', '/v1/reports', reportInput);
  return { client, request, report };
}

describe('a verification', () => {
  async function openVerification() {
    const professional = await testApi.createProfessional({ verification: 'pending' });
    await openApp('/moderator/queue');
    return { professional, cardId: `verification-${professional.user.email}` };
  }

  test('is approved after a confirmation', async () => {
    const { professional, cardId } = await openVerification();

    await pressInCard(cardId, 'Verify stylist');
    await pressInOverlay('Verify this stylist?', 'Verify stylist');

    await screen.findByText('The stylist is verified.');
    expect((await getProfile(professional)).verification).toBe('verified');
  });

  test('shows its approval on the professional’s open profile', async () => {
    const professional = await testApi.createProfessional({ verification: 'pending' });
    await openApp('/profile', professional);
    await screen.findByText('In review');

    const path = `/v1/moderation/verifications/${professional.user.id}/approve`;
    await testApi.send(testApi.moderator, 'POST', path);

    expect(await screen.findByText('Verified')).toBeVisible();
  });

  test('is not rejected without a reason', async () => {
    const { cardId } = await openVerification();

    await pressInCard(cardId, 'Reject');
    await pressInOverlay('Reject this application?', 'Reject');

    // On Android a sheet is transparent until it has a layout, which Jest never computes.
    expect(await screen.findByText('Choose a reason or write your own.')).toBeOnTheScreen();
  });

  test('is rejected with the preset and the details as its reason', async () => {
    const { professional, cardId } = await openVerification();
    await pressInCard(cardId, 'Reject');
    await pressControl('A document is hard to read', 'radio');
    fireEvent.changeText(screen.getByLabelText('In your own words'), 'It is the licence.');

    await pressInOverlay('Reject this application?', 'Reject');

    await screen.findByText('The application is rejected.');
    expect((await getProfile(professional)).rejectionReason).toBe(
      'A document is hard to read\nIt is the licence.',
    );
  });

  test('does not offer to discard a rejection that is being sent', async () => {
    const { cardId } = await openVerification();
    delayRoute('POST /v1/moderation/verifications/*/reject');
    await pressInCard(cardId, 'Reject');
    await enterText('In your own words', 'It is the licence.');
    await pressInOverlay('Reject this application?', 'Reject');
    await screen.findByRole('button', { name: 'Reject', busy: true });

    await pressButton('Close');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('keeps the reason of a rejection that fails after its sheet has closed', async () => {
    const { cardId } = await openVerification();
    const route = 'POST /v1/moderation/verifications/*/reject';
    replaceResponses(route, { code: 'invalid_input', fields: { reason: 'too_long' } }, 422);
    const { release } = delayRoute(route);
    await pressInCard(cardId, 'Reject');
    await enterText('In your own words', 'It is the licence.');
    await pressInOverlay('Reject this application?', 'Reject');
    await screen.findByRole('button', { name: 'Reject', busy: true });
    // The closing animation needs a layout, which Jest does not compute.
    act(() => screen.UNSAFE_getByType(Sheet).props.onClose());
    release();
    await screen.findByText('Reject: not completed');

    await pressInCard(cardId, 'Reject');

    expect(await screen.findByDisplayValue('It is the licence.')).toBeOnTheScreen();
  });

  test('that is rejected with a suspension ends the session', async () => {
    const { professional, cardId } = await openVerification();
    await pressInCard(cardId, 'Reject and suspend');
    await pressControl('Forged or stolen documents', 'radio');

    await pressInOverlay('Reject and suspend the account?', 'Reject and suspend');

    await screen.findByText('Rejected, and the account is suspended.');
    await expect(getProfile(professional)).rejects.toThrow('401');
  });
});

describe('a report', () => {
  test.each([
    ['Keep visible', 'Keep this visible?', 'It stays visible.'],
    ['Dismiss report', 'Dismiss this report?', 'The report is dismissed.'],
  ])('is resolved by “%s”', async (label, title, toast) => {
    const { request } = await createReportedRequest();
    await openApp('/moderator/queue');
    await pressControl(/^Reports/, 'radio');

    await pressInCard(`report-${request.id}`, label);
    await pressInOverlay(title, label);

    await screen.findByText(toast);
    expect(await findReport(request.id)).toBeUndefined();
  });

  test('keeps its text when the reported offer is withdrawn', async () => {
    const { client, professional, request } = await createRequest();
    const offer = await testApi.createOffer(professional, request);
    await openApp(`/requests/${request.id}`, client);
    await screen.findByText('Sofia Nikolaou');
    fireEvent.press(screen.getAllByRole('button', { name: 'More options' }).at(-1)!);
    await pressButton('Report offer');
    await enterText('In your own words', 'She asked me to pay in advance.');

    await testApi.send(professional, 'POST', `/v1/offers/${offer.id}/withdraw`);

    await waitFor(() =>
      expect(screen.queryByText('Sofia Nikolaou', { includeHiddenElements: true })).toBeNull(),
    );
    expect(screen.getByDisplayValue('She asked me to pay in advance.')).toBeOnTheScreen();
  });

  test('can lead to the suspension of the author', async () => {
    const { request } = await createReportedRequest();
    await openApp('/moderator/queue');
    await pressControl(/^Reports/, 'radio');
    await pressInCard(`report-${request.id}`, 'Suspend account');
    await pressControl('Spam or a scam', 'radio');

    await pressInOverlay('Suspend this account?', 'Suspend account');

    expect(await screen.findByText('Eleni Papadaki · Client · Suspended')).toBeVisible();
  });
});

describe('the Hidden tab', () => {
  test('restores a hidden item', async () => {
    const { request, report } = await createReportedRequest();
    const path = `/v1/moderation/reports/${report.id}/hide`;
    await testApi.send(testApi.moderator, 'POST', path, { reason: 'Spam.' });
    await openApp('/moderator/hidden');

    await pressInCard(`hidden-${request.id}`, 'Restore');
    await pressInOverlay('Make this visible again?', 'Restore');

    expect(await screen.findByText('Nothing is hidden')).toBeVisible();
  });

  test('lifts a suspension', async () => {
    const { user } = await testApi.createClient();
    const path = `/v1/moderation/accounts/${user.id}/suspend`;
    await testApi.send(testApi.moderator, 'POST', path, { reason: 'Spam.' });
    await openApp('/moderator/hidden');
    await pressControl('Suspended accounts', 'radio');

    await pressInCard(`suspension-${user.id}`, 'Lift suspension');
    await pressInOverlay('Lift this suspension?', 'Lift suspension');

    await screen.findByText('The suspension is lifted.');
    expect((await testApi.signIn(user.email)).user.id).toBe(user.id);
  });
});

// Last, because the tests of the Hidden tab expect no other hidden item.
describe('hiding a request', () => {
  test('resolves its report', async () => {
    const { request } = await createReportedRequest();
    await openApp('/moderator/queue');
    await pressControl(/^Reports/, 'radio');
    await pressInCard(`report-${request.id}`, 'Hide item');
    await pressControl('Spam or a scam', 'radio');

    fireEvent.press(screen.getAllByRole('button', { name: 'Hide item' }).at(-1)!);

    await waitFor(() => expect(screen.queryByTestId(`report-${request.id}`)).not.toBeOnTheScreen());
  });

  test('removes it from an open Nearby list', async () => {
    const { request, report } = await createReportedRequest();
    await openApp('/professional/nearby', await testApi.createProfessional());
    await screen.findByTestId(`request-${request.id}`);

    const path = `/v1/moderation/reports/${report.id}/hide`;
    await testApi.send(testApi.moderator, 'POST', path, { reason: 'Spam.' });

    await waitFor(() =>
      expect(screen.queryByTestId(`request-${request.id}`)).not.toBeOnTheScreen(),
    );
  });
});
