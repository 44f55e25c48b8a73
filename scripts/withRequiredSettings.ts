import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

import { resolveApiUrl } from '../src/apiUrl';

const HINT = 'Set it in .env; .env.example lists the settings.';

/** Xcode and Gradle bundle a release with `expo export:embed --dev false`, which sets NODE_ENV. */
function isNativeReleaseBuild(): boolean {
  return process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
}

/** Fails a native build that would crash at run time. `expo start` and `expo export` need no settings. */
export function withRequiredSettings(config: ExpoConfig): ExpoConfig {
  if (isNativeReleaseBuild()) {
    if (!config.extra?.apiUrl) throw new Error(`A release build requires KOUPE_API_URL. ${HINT}`);
    resolveApiUrl({ configuredUrl: config.extra.apiUrl, hostUri: undefined });
  }
  // Only `expo prebuild`, which writes the key to the Android manifest, runs a dangerous mod.
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      if (!process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
        throw new Error(`An Android build requires GOOGLE_MAPS_ANDROID_API_KEY. ${HINT}`);
      }
      return modConfig;
    },
  ]);
}
