import encodeQR from 'qr';
import { SAMPLE_QR_BILL } from '../../../dev/scanning/samples';
import { drawPageImage } from '../../../test/support/drawPageImage';
import { createPdfServices } from '../../../test/support/pdfFixtures';
import { decodeQrCodeImage } from './decodeQrCodeImage';

async function decodePickedImage(bytes: Uint8Array) {
  const { imagePicker, imageProcessor } = await createPdfServices();
  imagePicker.imagesToPick = [bytes];
  const [image] = await imagePicker.pickImages({ maxCount: 1 });
  return image && decodeQrCodeImage(imageProcessor, image);
}

test('decodes a Swiss QR code with umlauts', async () => {
  expect(await decodePickedImage(encodeQR(SAMPLE_QR_BILL, 'gif', { scale: 5, border: 8 }))).toBe(
    SAMPLE_QR_BILL,
  );
});

test('returns null for a page without a code', async () => {
  expect(await decodePickedImage(await drawPageImage('Rechnung'))).toBeNull();
});
