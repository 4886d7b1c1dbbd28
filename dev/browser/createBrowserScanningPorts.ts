import { createElement } from 'react';
import type { CorePorts } from '../../src/ports/CorePorts';
import type { ScanningPorts } from '../../src/ports/ScanningPorts';
import { browserImagingRuntime } from '../scanning/browserImagingRuntime';
import { createImagingPorts } from '../scanning/createImagingPorts';
import { drawTextPage } from '../scanning/drawTextPage';
import { FakeCamera } from '../scanning/FakeCamera';
import { PreviewViewfinder } from '../scanning/PreviewViewfinder';
import { SAMPLE_PAYMENT_ORDER, SAMPLE_QR_BILL } from '../scanning/samples';
import { chooseFiles } from './browserSystemActions';

export function createBrowserScanningPorts(ports: CorePorts): ScanningPorts {
  const { importImage, ...imagingPorts } = createImagingPorts(browserImagingRuntime, ports);
  const camera: FakeCamera = new FakeCamera({
    importImage,
    createDefaultPhoto: () => drawTextPage(browserImagingRuntime, SAMPLE_PAYMENT_ORDER),
    Viewfinder: ({ mode }) =>
      createElement(PreviewViewfinder, {
        mode,
        onScanSample: () => camera.showQrCode(SAMPLE_QR_BILL),
      }),
  });
  camera.permission = 'undetermined';
  return {
    ...imagingPorts,
    camera,
    imagePicker: {
      async pickImages({ maxCount }) {
        const files = (await chooseFiles(['image/*'], maxCount > 1)).slice(0, maxCount);
        return Promise.all(
          files.map(async file => importImage(new Uint8Array(await file.arrayBuffer()))),
        );
      },
    },
  };
}
