import { fireEvent, screen } from '@testing-library/react-native';

import type { RequestInput } from '@/api';
import { renderApp, testApi } from '@/testing/renderApp';

// Tests share a server. Only this file creates requests in PATRAS, and no test does in KASTORIA.
const PATRAS = { lat: 38.2466, lng: 21.7346 };
const KASTORIA = { lat: 40.5193, lng: 21.2687 };

function createProfessional({ lat, lng } = PATRAS) {
  return testApi.createProfessional({ profile: { areaLat: lat, areaLng: lng } });
}

async function createRequest(overrides: Partial<RequestInput> = {}) {
  const client = await testApi.createClient();
  return { client, request: await testApi.createRequest(client, { ...PATRAS, ...overrides }) };
}

describe('Nearby', () => {
  test('the service filter excludes other services', async () => {
    const { request: cut } = await createRequest();
    const { request: styling } = await createRequest({ serviceType: 'styling' });
    await renderApp({ path: '/professional/nearby', actor: await createProfessional() });
    await screen.findByTestId(`request-${cut.id}`);

    fireEvent.press(screen.getByRole('radio', { name: 'Styling' }));

    await screen.findByTestId(`request-${styling.id}`);
    expect(screen.queryByTestId(`request-${cut.id}`)).toBeNull();
  });

  test('only the first unanswered request is featured', async () => {
    const professional = await createProfessional();
    await createRequest();
    const { request: unanswered } = await createRequest();
    await testApi.createOffer(professional, (await createRequest()).request);

    await renderApp({ path: '/professional/nearby', actor: professional });

    await screen.findByTestId(`request-${unanswered.id}`);
    const featuredCards = screen.UNSAFE_getAllByProps({ isFeatured: true });
    expect(featuredCards.map(({ props }) => props.request.id)).toEqual([unanswered.id]);
  });

  test('an empty list has a button to widen the area', async () => {
    await renderApp({ path: '/professional/nearby', actor: await createProfessional(KASTORIA) });

    expect(await screen.findByRole('button', { name: 'Widen my area' })).toBeVisible();
  });
});

describe('a request', () => {
  test('excludes the own offer from the count of other offers', async () => {
    const professional = await createProfessional();
    const { request } = await createRequest();
    await testApi.createOffer(professional, request);
    await testApi.createOffer(await createProfessional(), request);

    await renderApp({ path: `/nearby/${request.id}`, actor: professional });

    expect(await screen.findByText('1 other offer')).toBeVisible();
  });

  test('has no offer button after its cancellation', async () => {
    const professional = await createProfessional();
    const { client, request } = await createRequest();
    await testApi.createOffer(professional, request);
    await testApi.send(client, 'POST', `/v1/requests/${request.id}/cancel`);

    await renderApp({ path: `/nearby/${request.id}`, actor: professional });

    await screen.findByText('This request was cancelled.');
    expect(screen.queryByRole('button', { name: /offer/ })).toBeNull();
  });
});
