import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { OpenReport, OwnProfile, SignedIn } from '@/api';
import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

setUpDedicatedServer();

function openApp(path: string, actor = testApi.moderator!) {
  return renderApp({ path, actor });
}

async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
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
    await selectOption('A document is hard to read');
    fireEvent.changeText(screen.getByLabelText('In your own words'), 'It is the licence.');

    await pressInOverlay('Reject this application?', 'Reject');

    await screen.findByText('The application is rejected.');
    expect((await getProfile(professional)).rejectionReason).toBe(
      'A document is hard to read\nIt is the licence.',
    );
  });

  test('that is rejected with a suspension ends the session', async () => {
    const { professional, cardId } = await openVerification();
    await pressInCard(cardId, 'Reject and suspend');
    await selectOption('Forged or stolen documents');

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
    await selectOption(/^Reports/);

    await pressInCard(`report-${request.id}`, label);
    await pressInOverlay(title, label);

    await screen.findByText(toast);
    expect(await findReport(request.id)).toBeUndefined();
  });

  test('can lead to the suspension of the author', async () => {
    const { request } = await createReportedRequest();
    await openApp('/moderator/queue');
    await selectOption(/^Reports/);
    await pressInCard(`report-${request.id}`, 'Suspend account');
    await selectOption('Spam or a scam');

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
    await selectOption('Suspended accounts');

    await pressInCard(`suspension-${user.id}`, 'Lift suspension');
    await pressInOverlay('Lift this suspension?', 'Lift suspension');

    await screen.findByText('The suspension is lifted.');
    expect((await testApi.signIn(user.email)).user.id).toBe(user.id);
  });
});

test('blocking the client of a request lists the block', async () => {
  const professional = await testApi.createProfessional();
  const request = await testApi.createRequest(await testApi.createClient());
  await openApp(`/nearby/${request.id}`, professional);
  fireEvent.press(await screen.findByRole('button', { name: 'More options' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Block/ }));

  await pressInOverlay('Block this client?', 'Block');

  await screen.findByText('Blocked. You can undo this in Settings.');
  expect(await testApi.listItems(professional, '/v1/me/blocks')).toHaveLength(1);
});

test('blocking from an appointment lists the person in Settings', async () => {
  const client = await testApi.createClient();
  const { id } = await testApi.createAppointment(client, await testApi.createProfessional());
  await openApp(`/appointments/${id}`, client);
  await pressButton('More options');
  await pressButton(/^Block Sofia/);
  await pressButton('Block');
  await screen.findByText('Blocked. You can undo this in Settings.');

  act(() => router.push('/account/blocks'));

  expect(await screen.findByRole('button', { name: 'Unblock: Sofia Nikolaou' })).toBeVisible();
});

// Last, because the tests of the Hidden tab expect no other hidden item.
describe('hiding a request', () => {
  test('resolves its report', async () => {
    const { request } = await createReportedRequest();
    await openApp('/moderator/queue');
    await selectOption(/^Reports/);
    await pressInCard(`report-${request.id}`, 'Hide item');
    await selectOption('Spam or a scam');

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
