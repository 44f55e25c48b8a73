import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { Root } from '@/Root';

import { previewAdapters } from './adapters';
import { restoreDraftFiles } from './adapters/files';
import { NotificationBanner } from './adapters/NotificationBanner';
import { apiUrl } from './apiUrl';
import { DemoLoginPanel } from './DemoLoginPanel';

const draftFilesRestored = restoreDraftFiles();

function Preview(): ReactElement {
  use(draftFilesRestored);
  return (
    <Root adapters={previewAdapters} apiUrl={apiUrl}>
      <DemoLoginPanel />
      <NotificationBanner />
    </Root>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
