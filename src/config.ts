import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

export function readApiUrl(): string {
  return resolveApiUrl({
    configuredUrl: Constants.expoConfig?.extra?.apiUrl,
    hostUri: Constants.expoConfig?.hostUri,
  });
}
