import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { nativeAdapters, showForegroundNotifications } from '@/adapters/native';
import { readApiUrl } from '@/config';
import { Root } from '@/Root';

const apiUrl = readApiUrl();

showForegroundNotifications();
registerRootComponent(() => <Root adapters={nativeAdapters} apiUrl={apiUrl} />);
