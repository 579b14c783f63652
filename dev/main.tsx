import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from '../App';
import { PreviewControls } from './PreviewControls';
import { storeSampleProgress } from './sampleProgress';
import { previewServices } from './standIns';
import { applyTextScale } from './standIns/textScale';

function renderRoot(elementId: string, content: ReactElement): void {
  const container = document.getElementById(elementId);
  if (container === null) {
    throw new Error(`index.html has no element with id "${elementId}"`);
  }
  createRoot(container).render(content);
}

// `?sample` starts an empty preview with sample progress; `?textScale=2` doubles the text size.
const query = new URLSearchParams(location.search);
if (query.has('textScale')) {
  applyTextScale(Number(query.get('textScale')));
}
if (query.has('sample') && (await previewServices.storage.listKeys()).length === 0) {
  await storeSampleProgress(previewServices);
}

renderRoot('app', <App services={previewServices} />);
renderRoot('controls', <PreviewControls />);
