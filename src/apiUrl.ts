const DEVELOPMENT_API_PORT = 8000;

type ApiUrlSources = {
  /** `KOUPE_API_URL` at build time. */
  configuredUrl: string | undefined;
  /** Metro's `host:port`. Only an app served by Metro has one. */
  hostUri: string | undefined;
};

export function resolveApiUrl({ configuredUrl, hostUri }: ApiUrlSources): string {
  if (!configuredUrl) {
    if (!hostUri) {
      throw new Error('KOUPE_API_URL is required in a release build');
    }
    return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
  }
  if (!/^https?:\/\/[^\s/?#]+[^\s?#]*$/.test(configuredUrl)) {
    throw new Error(`KOUPE_API_URL must be an HTTP(S) base URL, got "${configuredUrl}"`);
  }
  if (!hostUri && !configuredUrl.startsWith('https://')) {
    throw new Error(`KOUPE_API_URL must use https in a release build, got "${configuredUrl}"`);
  }
  return configuredUrl.replace(/\/+$/, '');
}
