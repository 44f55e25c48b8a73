import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OwnProfile, SignedIn } from '@/api';
import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { CITY_CENTERS, PREMISES } from '@/testing/TestApi';

function getProfile(professional: SignedIn) {
  return testApi.send<OwnProfile>(professional, 'GET', '/v1/me/profile');
}

async function movePin(position: { lat: number; lng: number }) {
  fireEvent(await screen.findByTestId('map'), 'positionChange', position);
}

async function openAsNewProfessional(path: string) {
  const actor = await testApi.createProfessional({ verification: 'unsubmitted' });
  await renderApp({ path, actor });
  return actor;
}

async function createRejectedProfessional(reason: string) {
  const actor = await testApi.createProfessional({ verification: 'pending' });
  const path = `/v1/moderation/verifications/${actor.user.id}/reject`;
  await testApi.send(testApi.moderator, 'POST', path, { reason });
  return actor;
}

describe('the checklist', () => {
  test('counts the required sections that are done', async () => {
    const actor = await testApi.createProfessional({ verification: 'unsubmitted' });
    await testApi.send(actor, 'PUT', '/v1/me/profile', { bio: 'Curls.', ...PREMISES });

    await renderApp({ path: '/profile', actor });

    expect(await screen.findByText('1 of 4 steps done')).toBeVisible();
  });

  test('opens the next missing section after a save', async () => {
    await openAsNewProfessional('/profile/about');
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'Curls and colour.');

    await pressButton('Save and continue');

    expect(await screen.findByText('Step 2 of 4')).toBeVisible();
  });

  test('shows the reason of a rejection', async () => {
    const actor = await createRejectedProfessional('The licence is blurred.');

    await renderApp({ path: '/profile', actor });

    expect(await screen.findByText('The licence is blurred.')).toBeVisible();
  });

  test('can be submitted again after a rejection', async () => {
    const actor = await createRejectedProfessional('The licence is blurred.');
    await renderApp({ path: '/profile', actor });

    await pressButton('Submit for verification');

    expect(await screen.findByText('Your account is awaiting verification')).toBeVisible();
  });
});

describe('a field error appears for', () => {
  test('a bio over the limit', async () => {
    await openAsNewProfessional('/profile/about');
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'a'.repeat(1001));

    await pressButton('Save and continue');

    expect(await screen.findByText('This is too long.')).toBeVisible();
  });

  test('no service', async () => {
    await openAsNewProfessional('/profile/services');

    await pressButton('Save and continue');

    expect(await screen.findByText('Choose at least one service.')).toBeVisible();
  });

  test('an area in another country', async () => {
    await openAsNewProfessional('/profile/area');
    await movePin(CITY_CENTERS.NL);

    await pressButton('Save and continue');

    expect(await screen.findByText('Choose a spot in your own country.')).toBeVisible();
  });

  test('premises without an address', async () => {
    await openAsNewProfessional('/profile/premises');
    await movePin(CITY_CENTERS.GR);

    await pressButton('Save');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
  });
});

describe('a verified professional', () => {
  test('sees a saved service in the summary', async () => {
    await renderApp({ path: '/profile', actor: await testApi.createProfessional() });
    await pressButton(/^Services/);
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Styling/ }));

    await pressButton('Save');

    expect(await screen.findByText('Cut · Colour · Styling')).toBeVisible();
  });

  test('is asked before an edit is discarded', async () => {
    await renderApp({ path: '/profile', actor: await testApi.createProfessional() });
    await pressButton(/^About you/);
    fireEvent.changeText(await screen.findByLabelText('Bio'), 'A new bio.');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('shares the phone number with a switch', async () => {
    const actor = await testApi.createProfessional();
    await renderApp({ path: '/profile', actor });

    fireEvent.press(await screen.findByRole('switch', { name: /^Share my phone number/ }));

    await waitFor(async () => expect((await getProfile(actor)).sharesPhone).toBe(true));
  });

  test('saves premises', async () => {
    await renderApp({ path: '/profile', actor: await testApi.createProfessional() });
    await pressButton(/^Your salon/);
    await movePin(CITY_CENTERS.GR);
    fireEvent.changeText(await screen.findByLabelText('Street and number'), 'Ermou 25');

    await pressButton('Save');

    expect(await screen.findByText('Ermou 25')).toBeVisible();
  });

  test('removes the premises', async () => {
    const actor = await testApi.createProfessional({ profile: PREMISES });
    await renderApp({ path: '/profile', actor });
    await pressButton(/^Your salon/);

    await pressButton('Remove salon');
    await pressButton('Remove address');

    expect(await screen.findByText('Add it if clients can come to you')).toBeVisible();
  });

  test('cannot remove the premises while a pending offer uses them', async () => {
    const actor = await testApi.createProfessional({ profile: PREMISES });
    const request = await testApi.createRequest(await testApi.createClient());
    await testApi.createOffer(actor, request, { placeType: 'premises' });
    await renderApp({ path: '/profile/premises', actor });

    await pressButton('Remove salon');
    await pressButton('Remove address');

    expect(await screen.findByText(/You have pending offers at your salon/)).toBeVisible();
  });
});
