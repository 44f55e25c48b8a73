import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { PublicReview } from '@/api';
import { getAccountStorageKey } from '@/store';
import { createBooking, createEndedBooking } from '@/testing/appointments';
import { setUpDedicatedServer } from '@/testing/dedicatedServer';
import { dropResponses, pressTwice, recordRequests } from '@/testing/faults';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

const COMMENT = 'Exactly the cut I asked for.';

setUpDedicatedServer();

describe('a rating', () => {
  async function typeRating() {
    const booking = await createEndedBooking(testApi);
    await renderApp({ path: booking.path, actor: booking.client });
    await pressButton('Rate');
    fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
    fireEvent.changeText(screen.getByLabelText('Comment (optional)'), COMMENT);
    return booking;
  }

  test('keeps its text when the appointment is cancelled', async () => {
    const { path, professional } = await typeRating();

    await testApi.send(professional, 'POST', `/v1${path}/cancel`, {});

    await screen.findByText(/was cancelled, so it can’t be rated now/);
    expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
  });

  test('sends whether the agreed price was paid', async () => {
    await typeRating();
    const requests = recordRequests('POST /v1/appointments/*/review');
    fireEvent.press(screen.getByRole('radio', { name: 'No, it cost more' }));

    await pressButton('Post review');

    await screen.findByRole('heading', { name: 'Your review' });
    expect(await requests[0]?.json()).toMatchObject({ paidAgreedPrice: false });
  });

  test('is restored after a restart', async () => {
    const { path, client } = await typeRating();
    screen.unmount();
    await renderApp({ path, actor: client });

    await pressButton('Rate');

    expect(await screen.findByDisplayValue(COMMENT)).toBeOnTheScreen();
    expect(screen.getByText('Very good')).toBeOnTheScreen();
  });

  test('is deleted from the device once a lost response has been retried', async () => {
    const { appointment, client } = await typeRating();
    dropResponses('POST /v1/appointments/*/review', 1);

    await pressButton('Post review');

    await screen.findByRole('heading', { name: 'Your review' });
    const draftKey = getAccountStorageKey(client.user.id, `ratingDraft:${appointment.id}`);
    expect(await AsyncStorage.getItem(draftKey)).toBeNull();
  });
});

describe('a reply', () => {
  async function createReview() {
    const booking = await createEndedBooking(testApi);
    const path = `/v1${booking.path}/review`;
    const review = await testApi.send<PublicReview>(booking.client, 'POST', path, { stars: 5 });
    return { ...booking, review };
  }

  test('opens from its inbox item', async () => {
    const { client, professional, review } = await createReview();
    await testApi.send(professional, 'POST', `/v1/reviews/${review.id}/reply`, { text: 'Thanks!' });
    await renderApp({ path: '/inbox', actor: client });

    fireEvent.press(await screen.findByText('Your stylist replied'));

    await screen.findByRole('heading', { name: 'Your review' });
    expect(await screen.findByText('Thanks!')).toBeVisible();
  });

  test('replaces the Reply button', async () => {
    const { professional } = await createReview();
    await renderApp({
      path: `/professionals/${professional.user.id}/reviews`,
      actor: professional,
    });
    await pressButton('Reply to Eleni P.');
    await enterText('Your reply', 'Thank you, Eleni!');

    await pressButton('Post reply');

    await screen.findByText('Thank you, Eleni!');
    expect(screen.queryByRole('button', { name: 'Reply to Eleni P.' })).toBeNull();
  });

  test('has one sheet after a double press on Reply', async () => {
    const { professional } = await createReview();
    const path = `/professionals/${professional.user.id}/reviews`;
    await renderApp({ path, actor: professional });

    await pressTwice('Reply to Eleni P.');

    expect(await screen.findAllByText('Post reply', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});

test('the reviews of an unrated professional show the empty state', async () => {
  const { client, professional } = await createBooking(testApi);

  await renderApp({ path: `/professionals/${professional.user.id}/reviews`, actor: client });

  expect(await screen.findByText('No reviews yet')).toBeVisible();
});
