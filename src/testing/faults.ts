/**
 * Timing faults for screen tests. A `route` is a method and a path, in which `*` matches one
 * segment, as in `PUT /v1/offers/*`. Calls of `testApi` are unaffected.
 */
import { act, fireEvent, screen } from '@testing-library/react-native';

type Interceptor = (sendRequest: () => Promise<Response>, request: Request) => Promise<Response>;

const phoneFetch = globalThis.fetch;

/** Returns the app's requests to `route`, as a list that grows. */
function interceptRoute(route: string, interceptor: Interceptor) {
  const pattern = new RegExp(`^${route.replaceAll('*', '[^/]+')}$`);
  const requests: Request[] = [];
  const nextFetch = globalThis.fetch;
  globalThis.fetch = (request, init) => {
    const sendRequest = () => nextFetch(request, init);
    if (!(request instanceof Request)) return sendRequest();
    if (!pattern.test(`${request.method} ${new URL(request.url).pathname}`)) return sendRequest();
    requests.push(request);
    return interceptor(sendRequest, request);
  };
  return requests;
}

export function recordRequests(route: string) {
  return interceptRoute(route, (sendRequest) => sendRequest());
}

/** The server handles every request to `route`, and the first `count` responses are lost. */
export function dropResponses(route: string, count = Infinity) {
  let droppedCount = 0;
  return interceptRoute(route, async (sendRequest) => {
    const response = await sendRequest();
    if (droppedCount++ < count) throw new Error('Connection lost');
    return response;
  });
}

/** The first `count` requests to `route` fail before they reach the server. */
export function dropRequests(route: string, count = Infinity) {
  let droppedCount = 0;
  return interceptRoute(route, async (sendRequest) => {
    if (droppedCount++ < count) throw new Error('Connection refused');
    return sendRequest();
  });
}

/** Holds back the responses to `route`, or with `stage: 'request'` its requests, until `release`. */
export function delayRoute(route: string, stage: 'request' | 'response' = 'response') {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const waitForRelease = ({ signal }: Request) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      void released.then(resolve);
    });
  const requests = interceptRoute(route, async (sendRequest, request) => {
    if (stage === 'request') await waitForRelease(request);
    const response = await sendRequest();
    await waitForRelease(request);
    return response;
  });
  return { release, requests };
}

/** Answers `route` with `body`, as a server of another version would. */
export function replaceResponses(route: string, body: unknown, status = 200) {
  return interceptRoute(route, async () => new Response(JSON.stringify(body), { status }));
}

export function restoreNetwork() {
  globalThis.fetch = phoneFetch;
}

/** Presses a control twice with no render in between. */
export async function pressTwice(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

afterEach(restoreNetwork);
