import { App } from '../App';
import { PreviewControls } from './PreviewControls';
import { renderRoot } from './renderRoot';
import { storeSampleProgress } from './sampleProgress';
import { previewServices } from './standIns';
import { applyTextScale } from './standIns/textScale';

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
