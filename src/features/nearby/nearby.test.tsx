import { fireEvent, screen, within } from '@testing-library/react-native';

import type { RequestInput } from '@/api';
import { renderApp, testApi } from '@/testing/renderApp';

// Tests share a server: Patras keeps these requests on the first page, and Kastoria has none.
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
  test('a service chip hides the other services', async () => {
    const { request: cut } = await createRequest();
    const { request: styling } = await createRequest({ serviceType: 'styling' });
    await renderApp({ path: '/professional/nearby', actor: await createProfessional() });
    await screen.findByTestId(`request-${cut.id}`);

    fireEvent.press(screen.getByRole('radio', { name: 'Styling' }));

    expect(await screen.findByTestId(`request-${styling.id}`)).toBeVisible();
    expect(screen.queryByTestId(`request-${cut.id}`)).toBeNull();
  });

  test('a pending offer replaces the Make offer button', async () => {
    const professional = await createProfessional();
    const { request } = await createRequest();
    await testApi.createOffer(professional, request);

    await renderApp({ path: '/professional/nearby', actor: professional });

    const card = within(await screen.findByTestId(`request-${request.id}`));
    expect(card.getByText('Your offer: €40')).toBeVisible();
    expect(card.queryByRole('button', { name: 'Make offer' })).toBeNull();
  });

  test('a request beside an appointment is marked', async () => {
    const professional = await createProfessional();
    const { client, request } = await createRequest();
    await testApi.createAppointment(client, professional, { ...PATRAS, timeFrom: '09:00' });

    await renderApp({ path: '/professional/nearby', actor: professional });

    const card = within(await screen.findByTestId(`request-${request.id}`));
    expect(card.getByText('Fits your day')).toBeVisible();
  });

  test('an empty list offers to widen the area', async () => {
    await renderApp({ path: '/professional/nearby', actor: await createProfessional(KASTORIA) });

    expect(await screen.findByRole('button', { name: 'Widen my area' })).toBeVisible();
  });
});

describe('a request', () => {
  test('shows the area without a pin', async () => {
    const { request } = await createRequest();

    await renderApp({ path: `/nearby/${request.id}`, actor: await createProfessional() });

    expect(await screen.findByTestId('map')).toHaveProp('showsPin', false);
  });

  test('counts the other offers without the own one', async () => {
    const professional = await createProfessional();
    const { request } = await createRequest();
    await testApi.createOffer(professional, request);
    await testApi.createOffer(await createProfessional(), request);

    await renderApp({ path: `/nearby/${request.id}`, actor: professional });

    expect(await screen.findByText('1 other offer')).toBeVisible();
  });

  test('takes no offer once it is cancelled', async () => {
    const professional = await createProfessional();
    const { client, request } = await createRequest();
    await testApi.createOffer(professional, request);
    await testApi.send(client, 'POST', `/v1/requests/${request.id}/cancel`);

    await renderApp({ path: `/nearby/${request.id}`, actor: professional });

    expect(await screen.findByText('This request was cancelled.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /offer/ })).toBeNull();
  });
});

describe('My offers', () => {
  test('groups offers by status', async () => {
    const professional = await createProfessional();
    const offer = await testApi.createOffer(professional, (await createRequest()).request);
    await testApi.send(professional, 'POST', `/v1/offers/${offer.id}/withdraw`);
    await testApi.createOffer(professional, (await createRequest()).request);
    await testApi.createOffer(professional, (await createRequest()).request);

    await renderApp({ path: '/professional/offers', actor: professional });

    const headings = await screen.findAllByRole('heading', { name: /Pending|Withdrawn/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['Pending', 'Withdrawn']);
  });

  test('gives the reason for a declined offer', async () => {
    const professional = await createProfessional();
    const { client, request } = await createRequest();
    await testApi.createOffer(professional, request);
    await testApi.acceptOffer(
      client,
      await testApi.createOffer(await createProfessional(), request),
    );

    await renderApp({ path: '/professional/offers', actor: professional });

    expect(await screen.findByText('The client chose another offer')).toBeVisible();
  });
});
