import { fireEvent, screen } from '@testing-library/react-native';

import type { AppointmentDetail, SignedIn } from '@/api';
import { createEndedBooking } from '@/testing/appointments';
import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { dropResponses, pressTwice } from '@/testing/faults';
import { pressButton, pressControl } from '@/testing/interactions';
import { testApi } from '@/testing/renderApp';
import { openScreen } from '@/testing/writeCases';

setUpDedicatedServer();

function reportNoShow(actor: SignedIn, path: string) {
  return testApi.send(actor, 'POST', `/v1${path}/cancel`, { reasonCode: 'no_show' });
}

function sendDispute(actor: SignedIn, path: string, text: string) {
  return testApi.send<AppointmentDetail>(actor, 'POST', `/v1${path}/dispute`, { text });
}

test('a decision completes the appointment despite a double press with a lost response', async () => {
  const { client, professional, path } = await createEndedBooking(testApi);
  await reportNoShow(professional, path);
  await sendDispute(client, path, 'She cut my hair.');
  await openScreen(testApi.moderator!, '/moderator/queue');
  await pressControl(/^Disputes/, 'radio');
  await screen.findByText('“She cut my hair.”');
  await pressButton('Decide');
  await pressControl(/^It took place/, 'radio');
  dropResponses('POST /v1/moderation/disputes/*/decide', 1);

  await pressTwice('Confirm decision');

  await screen.findByText('The dispute is decided');
  expect(await testApi.send(client, 'GET', `/v1${path}`)).toMatchObject({ status: 'completed' });
});

test('cancelling after the start requires an account of what happened', async () => {
  const { professional, path } = await createEndedBooking(testApi);
  await openScreen(professional, path);
  await pressButton('It didn’t take place');

  await pressButton('Confirm and cancel');

  expect(await screen.findByText('Choose what happened.')).toBeVisible();
});

test('the client reports an absence on a completed appointment', async () => {
  const { client, professional, path } = await createEndedBooking(testApi);
  await testApi.send(professional, 'POST', `/v1${path}/complete`);
  await openScreen(client, path);
  await pressButton('It didn’t take place');
  await pressControl('The stylist didn’t come', 'radio');

  await pressButton('Confirm and cancel');

  expect(await screen.findByText('You said that the stylist didn’t come.')).toBeVisible();
});

test('the reported party disputes once, despite a double press with a lost response', async () => {
  const { client, professional, path } = await createEndedBooking(testApi);
  await reportNoShow(client, path);
  await openScreen(professional, path);
  await screen.findByText('The client says that you didn’t come.');
  await pressButton('Dispute this');
  fireEvent.changeText(await screen.findByLabelText('What happened'), 'Nobody opened.');
  dropResponses('POST /v1/appointments/*/dispute', 1);

  await pressTwice('Send dispute');

  expect(await screen.findByText('You disputed this')).toBeVisible();
});

test('a typed rating is still there once a moderator finds that it took place', async () => {
  const { client, professional, path } = await createEndedBooking(testApi);
  await openScreen(client, path);
  await pressButton('Rate');
  fireEvent.changeText(await screen.findByLabelText('Comment (optional)'), 'Uneven.');
  await reportNoShow(professional, path);
  await screen.findByText(/so it can’t be rated now/);
  screen.unmount();
  const { dispute } = await sendDispute(client, path, 'She cut my hair.');
  const decisionPath = `/v1/moderation/disputes/${dispute!.id}/decide`;
  await testApi.send(testApi.moderator, 'POST', decisionPath, { outcome: 'took_place' });
  await openScreen(client, path);

  await pressButton('Rate');

  expect(await screen.findByDisplayValue('Uneven.')).toBeOnTheScreen();
});
