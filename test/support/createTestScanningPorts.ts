import { createImagingPorts } from '../../dev/scanning/createImagingPorts';
import { FakeCamera } from '../../dev/scanning/FakeCamera';
import { FakeImagePicker } from '../../dev/scanning/FakeImagePicker';
import { nodeImagingRuntime } from '../../dev/scanning/nodeImagingRuntime';
import { SAMPLE_PAYMENT_ORDER } from '../../dev/scanning/samples';
import type { CorePorts } from '../../src/ports/CorePorts';
import { drawPageImage } from './drawPageImage';

/** Returns real OCR and PDF rendering, with a fake camera and a fake photo picker. */
export function createTestScanningPorts(ports: Pick<CorePorts, 'fileSystem' | 'cryptography'>) {
  const { importImage, ...imagingPorts } = createImagingPorts(nodeImagingRuntime, ports);
  const createDefaultPhoto = () => drawPageImage(SAMPLE_PAYMENT_ORDER);
  return {
    ...imagingPorts,
    camera: new FakeCamera({ importImage, createDefaultPhoto }),
    imagePicker: new FakeImagePicker(importImage),
  };
}
