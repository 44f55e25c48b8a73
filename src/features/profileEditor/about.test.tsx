import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';

test('the salon name and languages are saved', async () => {
  const actor = await testApi.createProfessional();
  await renderApp({ actor, path: '/profile/about' });
  fireEvent.changeText(await screen.findByLabelText('Salon name (optional)'), 'Studio Chalkos');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Greek' }));
  await pressButton('More languages');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Albanian' }));

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await testApi.send(actor, 'GET', '/v1/me/profile')).toMatchObject({
    salonName: 'Studio Chalkos',
    spokenLanguages: ['el', 'sq'],
  });
});
