import { startDevServer, type DevServer } from './devServer';
import { testApi } from './renderApp';
import { START_TIME, TestApi } from './TestApi';

/**
 * Points `testApi` and `renderApp` at a server of the calling file alone, for tests that move the
 * clock or read the moderation queue. The clock is reset after each test.
 */
export function setUpDedicatedServer() {
  let server: DevServer;
  beforeAll(async () => {
    server = await startDevServer({ hasDemoData: false });
    Object.assign(testApi, await TestApi.connect(server.url, START_TIME));
  });
  afterEach(() => testApi.setClock(START_TIME));
  afterAll(() => server.stop());
}
