import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { Root } from '@/Root';

import { previewAdapters } from './adapters';
import { restoreDraftFiles } from './adapters/files';
import { NotificationBanner } from './adapters/NotificationBanner';
import { apiUrl } from './apiUrl';
import { DemoLoginPanel } from './DemoLoginPanel';
import { emulateFontScale } from './fontScale';

const fontScale = Number(localStorage.getItem('preview:fontScale') ?? 1);
if (fontScale !== 1) emulateFontScale(fontScale);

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
