import { expect, type Locator, type Page, type Route } from '@playwright/test';

import type { Language, SignedIn } from '@/api/generated';
import type { TestApi } from '@/testing/TestApi';

// An empty page of the app's origin, from which its storage is filled before it starts.
const BLANK_PATH = '/blank';

export type DeviceSettings = {
  language: Language;
  fontScale: number;
  /** False leaves the server and the page on the real clock, and the page on its native timers. */
  hasFixedStartTime: boolean;
};

/** One device running the app. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly testApi: TestApi,
    private readonly settings: DeviceSettings,
  ) {}

  /** Opens `path`, signed in as `actor` if given, in the project's language and at the server's time. */
  async open(path: string, actor?: SignedIn) {
    const { language, fontScale, hasFixedStartTime } = this.settings;
    const entries: Record<string, string> = {
      'preview:apiUrl': this.testApi.url,
      'preview:fontScale': `${fontScale}`,
    };
    if (actor) {
      const user = await this.testApi.send(actor, 'PATCH', '/v1/me', { language });
      entries['secure-store:sessionToken'] = actor.token;
      entries.signedInAccount = JSON.stringify(user);
    }
    await this.page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html' }), {
      times: 1,
    });
    await this.page.goto(BLANK_PATH);
    await this.page.evaluate((values) => Object.assign(localStorage, values), entries);
    if (hasFixedStartTime) await this.page.clock.setSystemTime(await this.fetchServerTime());
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  /** Cuts the API off but not the app's own files, so that a reload is a cold start offline. */
  async goOffline() {
    await this.page.route(`${this.testApi.url}/**`, abortRoute);
    await this.page.evaluate(notifyNetworkChange);
  }

  async goOnline() {
    await this.page.unroute(`${this.testApi.url}/**`, abortRoute);
    await this.page.evaluate(notifyNetworkChange);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens lower in the stack stay in the document, hidden. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses `button`, and answers the picker that it opens with the files at `paths`. */
  async chooseFiles(button: Locator, paths: string[]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await button.click();
    await (await fileChooser).setFiles(paths);
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  private async fetchServerTime() {
    const { headers } = await fetch(`${this.testApi.url}/health`);
    return new Date(headers.get('Date') ?? '');
  }
}

function abortRoute(route: Route) {
  return route.abort('internetdisconnected');
}

function notifyNetworkChange() {
  (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(
    new Event('change'),
  );
}
