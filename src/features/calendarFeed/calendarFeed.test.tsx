import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

afterEach(() => jest.restoreAllMocks());

/** Creates the link in the app, and returns the URL that the screen shows. */
async function createLink() {
  await renderApp({ actor: await testApi.createProfessional(), path: '/account/calendar-feed' });
  await pressButton('Create my link');
  return (await screen.findByText(/\.ics$/)).props.children as string;
}

test('the URL serves a calendar without a session', async () => {
  const url = await createLink();

  const response = await fetch(url);

  expect(await response.text()).toMatch(/^BEGIN:VCALENDAR/);
});

test('the URL can be shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const url = await createLink();

  await pressButton('Copy or send the link');

  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: url }));
});

test('Apple Calendar gets a webcal URL', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const url = await createLink();

  await pressButton('Add to Apple Calendar');

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(url.replace('http:', 'webcal:')));
});

test('turning the link off revokes the URL', async () => {
  const url = await createLink();
  await pressButton('Turn off the link');

  await pressButton('Turn off');

  await screen.findByText('Create my link');
  expect((await fetch(url)).status).toBe(404);
});
