/** Set-up for the tables of writes that get a double press and a lost response. */
import type { SignedIn } from '@/api';

import { pressControl } from './interactions';
import { renderApp, testApi } from './renderApp';

export type WriteCase = { route: string; button: string | RegExp; arrange: () => Promise<unknown> };

export async function openScreen(
  actor: SignedIn,
  path: string,
  ...buttonNames: (string | RegExp)[]
) {
  await renderApp({ path, actor });
  for (const name of buttonNames) await pressControl(name);
}

export async function createRequest() {
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional();
  return { client, professional, request: await testApi.createRequest(client) };
}

export async function openPortfolioImage(...buttonNames: string[]) {
  const actor = await testApi.createProfessional();
  const { id: uploadId } = await testApi.upload(actor, 'portfolio');
  await testApi.send(actor, 'POST', '/v1/me/portfolio', { uploadId });
  await openScreen(actor, '/profile/portfolio', 'Photo 1 of 1', ...buttonNames);
}
