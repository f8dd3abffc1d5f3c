import '../global.css';
import './preview.css';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';

import { createPreviewServices } from './createPreviewServices';
import { PhoneInsets } from './PhoneInsets';

const container = document.getElementById('root');
if (!container) throw new Error('Expected an element with id "root" in index.html');

// On a phone, Skia and the fonts are ready before the first module runs.
await Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Array.from(document.fonts, font => font.load()),
]);
const { App } = await import('../App');
const services = await createPreviewServices(new URLSearchParams(location.search));

// The start-up benchmark measures from this mark.
performance.mark('render');
createRoot(container).render(
  <PhoneInsets container={container}>
    <App services={services} />
  </PhoneInsets>,
);
