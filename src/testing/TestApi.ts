import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type * as Api from '../api/generated';
import { addDays, getToday, TIME_ZONES, toInstant } from '../utils/time';

/** Test servers start at this instant, a Wednesday at 16:00 in Athens, whenever the tests run. */
export const START_TIME = '2026-11-11T14:00:00Z';

export const CITY_CENTERS = {
  GR: { lat: 37.9755, lng: 23.7348 },
  NL: { lat: 52.3731, lng: 4.8922 },
};
export const PREMISES = { premisesAddress: 'Skoufa 30', premisesLat: 37.9795, premisesLng: 23.739 };
// Has no cross-reference table, which PDF readers rebuild.
const TWO_PAGE_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Count 2 /Kids [3 0 R 4 0 R] /MediaBox [0 0 595 842]>> endobj
3 0 obj <</Type /Page /Parent 2 0 R>> endobj
4 0 obj <</Type /Page /Parent 2 0 R>> endobj
trailer <</Root 1 0 R>>
%%EOF
`);
export const PHOTO_PATHS = [1, 2, 3, 4, 5].map(
  (number) => `server/dev/photos/colour-${number}.jpg`,
);

type AccountOptions = Partial<Omit<Api.SignUpInput, 'signUpToken' | 'role'>>;
type ProfessionalOptions = AccountOptions & {
  verification?: 'unsubmitted' | 'pending' | 'verified';
  profile?: Api.ProfileUpdate;
};

export function getTomorrow(country: Api.Country = 'GR') {
  return addDays(getToday(TIME_ZONES[country]), 1);
}

export function createEmailAddress() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Builds test data through the HTTP API of a dev server. Shared by Jest and Playwright. */
export class TestApi {
  readonly url: string;
  moderator: Api.SignedIn | null = null;
  /** Returns the address of the next account. Random by default, since tests share a server. */
  createEmailAddress = createEmailAddress;

  constructor(url: string) {
    this.url = url;
  }

  static async connect(url: string, startTime?: string) {
    const testApi = new TestApi(url);
    if (startTime) await testApi.setClock(startTime);
    testApi.moderator = await testApi.signIn('moderator@example.com');
    return testApi;
  }

  /** `path` starts at the origin, as in `/v1/me`. Throws unless the status is 2xx. */
  async send<Result>(actor: Api.SignedIn | null, method: string, path: string, body?: unknown) {
    return this.fetchJson<Result>(actor, method, path, 'application/json', JSON.stringify(body));
  }

  async listItems<Item>(actor: Api.SignedIn, path: string) {
    return (await this.send<{ items: Item[] }>(actor, 'GET', path)).items;
  }

  async getLatestCode(email: string) {
    const path = `/dev/emails?recipient=${encodeURIComponent(email)}`;
    const emails = await this.send<{ subject: string }[]>(null, 'GET', path);
    return emails.flatMap(({ subject }) => subject.match(/\d{6}/) ?? []).at(-1) ?? '';
  }

  listPushes(actor: Api.SignedIn) {
    const path = `/dev/pushes?userId=${actor.user.id}`;
    return this.send<{ title: string; body: string; data: Record<string, string> }[]>(
      null,
      'GET',
      path,
    );
  }

  /** Moves the server's clock for every account, so Jest's shared server must not get this call. */
  async setClock(now: Date | string) {
    await this.send(null, 'PUT', '/dev/clock', { now });
  }

  async signIn<Result = Api.SignedIn>(email: string) {
    const { challengeId } = await this.send<Api.CodeReceipt>(null, 'POST', '/v1/auth/codes', {
      email,
      language: 'en',
    });
    const code = await this.getLatestCode(email);
    return this.send<Result>(null, 'POST', '/v1/auth/sessions', { challengeId, email, code });
  }

  createClient(options: AccountOptions = {}) {
    return this.signUp('client', { displayName: 'Eleni Papadaki', ...options });
  }

  /** By default verified, with an area of 10 km around the capital. */
  async createProfessional({
    verification = 'verified',
    profile,
    ...options
  }: ProfessionalOptions = {}) {
    const actor = await this.signUp('professional', { displayName: 'Sofia Nikolaou', ...options });
    if (verification === 'unsubmitted') return actor;
    const { lat, lng } = CITY_CENTERS[actor.user.country];
    await this.send(actor, 'PUT', '/v1/me/profile', {
      bio: 'Colourist for eleven years.',
      services: ['cut', 'colour'],
      areaLat: lat,
      areaLng: lng,
      areaRadiusKm: 10,
      ...profile,
    });
    for (const kind of ['id', 'licence']) {
      const { id } = await this.upload(actor, 'document', TWO_PAGE_PDF);
      await this.send(actor, 'PUT', `/v1/me/verification/documents/${kind}`, { uploadId: id });
    }
    await this.send(actor, 'POST', '/v1/me/verification');
    if (verification === 'verified') {
      const path = `/v1/moderation/verifications/${actor.user.id}/approve`;
      await this.send(this.moderator, 'POST', path);
    }
    return actor;
  }

  // The multipart body is written out because Jest's FormData is React Native's.
  upload(
    actor: Api.SignedIn,
    purpose: Api.UploadPurpose,
    content: Buffer = readFileSync(PHOTO_PATHS[0]),
  ) {
    const boundary = randomUUID();
    const partStart = `--${boundary}\r\nContent-Disposition: form-data; name=`;
    const body = Buffer.concat([
      Buffer.from(
        `${partStart}"purpose"\r\n\r\n${purpose}\r\n${partStart}"file"; filename="file"\r\n\r\n`,
      ),
      content,
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]);
    const contentType = `multipart/form-data; boundary=${boundary}`;
    return this.fetchJson<Api.FileLink>(
      actor,
      'POST',
      '/v1/uploads',
      contentType,
      Uint8Array.from(body),
    );
  }

  /** By default a cut, tomorrow from 10:00 to 14:00, in the centre of the client's capital. */
  createRequest(client: Api.SignedIn, overrides: Partial<Api.RequestInput> = {}) {
    return this.send<Api.ClientRequest>(client, 'POST', '/v1/requests', {
      serviceType: 'cut',
      description: 'Shoulder length, please.',
      date: getTomorrow(client.user.country),
      timeFrom: '10:00',
      timeTo: '14:00',
      addressText: 'Filolaou 84',
      ...CITY_CENTERS[client.user.country],
      ...overrides,
    });
  }

  /** By default €40 for an hour at the client's, from the start of the window. */
  createOffer(
    professional: Api.SignedIn,
    request: Api.ClientRequest,
    { time = request.timeFrom, ...overrides }: Partial<Api.OfferInput> & { time?: string } = {},
  ) {
    return this.send<Api.SentOffer>(professional, 'POST', `/v1/requests/${request.id}/offers`, {
      priceCents: 4000,
      durationMin: 60,
      proposedStart: toInstant(request.date, time, TIME_ZONES[request.country]),
      placeType: 'client',
      ...overrides,
    });
  }

  acceptOffer(client: Api.SignedIn, { id, version }: Api.SentOffer) {
    return this.send<Api.AppointmentDetail>(client, 'POST', `/v1/offers/${id}/accept`, { version });
  }

  async createAppointment(
    client: Api.SignedIn,
    professional: Api.SignedIn,
    overrides: Partial<Api.RequestInput> = {},
  ) {
    const request = await this.createRequest(client, overrides);
    return this.acceptOffer(client, await this.createOffer(professional, request));
  }

  private async signUp(role: Api.Role, options: AccountOptions) {
    const { signUpToken } = await this.signIn<Api.SignUpRequired>(this.createEmailAddress());
    const defaults = { country: 'GR', language: 'en', phone: '+306912345678' };
    return this.send<Api.SignedIn>(null, 'POST', '/v1/users', {
      ...defaults,
      ...options,
      role,
      signUpToken,
    });
  }

  private async fetchJson<Result>(
    actor: Api.SignedIn | null,
    method: string,
    path: string,
    contentType: string,
    body?: BodyInit,
  ): Promise<Result> {
    const headers = {
      'Content-Type': contentType,
      ...(actor && { Authorization: `Bearer ${actor.token}` }),
    };
    const response = await fetch(this.url + path, { method, headers, body });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Result);
  }
}
