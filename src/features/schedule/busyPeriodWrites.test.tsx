/** The busy period form with invalid values or a slow network. */
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { delayRoute, recordRequests } from '@/testing/faults';
import { pressControl } from '@/testing/interactions';
import { renderApp, testApi } from '@/testing/renderApp';
import { getTomorrow } from '@/testing/TestApi';

async function openForm() {
  const actor = await testApi.createProfessional();
  await renderApp({ path: `/busy-period?date=${getTomorrow()}`, actor });
}

test('a missing address is scrolled into view', async () => {
  await openForm();
  await pressControl('An address', 'radio');
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 600, 0, 0));

  await pressControl('Save');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 440 }));
});

test('a period that is discarded during the overlap check is not saved', async () => {
  const { release } = delayRoute('GET /v1/me/schedule/overlaps');
  const requests = recordRequests('POST /v1/me/busy-periods');
  await openForm();
  await pressControl('Save');
  await pressControl('Close');
  await pressControl('Discard changes');

  release();

  // A response that was requested later marks the end of the check.
  act(() => router.push('/working-hours'));
  await screen.findByText('I work set hours');
  expect(requests).toEqual([]);
});
