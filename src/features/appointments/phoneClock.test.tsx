import { screen } from '@testing-library/react-native';

import { renderApp, testApi } from '@/testing/renderApp';
import { MS_PER_DAY } from '@/utils/time';

test('a phone clock that is past the end of an appointment does not show it as ended', async () => {
  const professional = await testApi.createProfessional();
  const { id } = await testApi.createAppointment(await testApi.createClient(), professional);
  const getActualTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getActualTime() + 3 * MS_PER_DAY);

  await renderApp({ path: `/appointments/${id}`, actor: professional });

  expect(await screen.findByText('Booked · tomorrow')).toBeVisible();
});
