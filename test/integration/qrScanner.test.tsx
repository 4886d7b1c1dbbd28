import { act, screen } from '@testing-library/react-native';
import encodeQR from 'qr';
import { SAMPLE_QR_BILL } from '../../dev/scanning/samples';
import { createTestPorts } from '../support/createTestPorts';
import { QR_IBAN } from '../support/qrBills';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const WEB_URL = 'https://example.com/menu';

async function openScanner() {
  const ports = createTestPorts();
  await renderApp(ports);
  await openTab('Tools');
  await pressButton(/^QR scanner/);
  await screen.findByText(/^Point the camera/);
  return ports;
}

async function scanCode(text: string) {
  const ports = await openScanner();
  await act(async () => ports.camera.showQrCode(text));
  await screen.findByRole('button', { name: 'Scan another code' });
  return ports;
}

test('a link is shown without being opened', async () => {
  const { systemActions } = await scanCode(WEB_URL);
  expect(screen.getByText(WEB_URL)).toBeOnTheScreen();
  expect(systemActions.openedUrls).toEqual([]);
});

test('a link opens on request', async () => {
  const { systemActions } = await scanCode(WEB_URL);
  await pressButton('Open');
  expect(systemActions.openedUrls).toEqual([WEB_URL]);
});

test('the IBAN of a QR bill is copied without spaces', async () => {
  const { systemActions } = await scanCode(SAMPLE_QR_BILL);
  await pressButton('Copy: IBAN');
  expect(systemActions.copiedTexts).toEqual([QR_IBAN]);
});

test('a QR bill with a wrong check digit names the fault', async () => {
  await scanCode(SAMPLE_QR_BILL.replace('09017', '09016'));
  expect(screen.getByText(/The reference has a wrong check digit/)).toBeOnTheScreen();
});

describe('a picked image', () => {
  async function pickCodeImage() {
    const { fileSystem, imagePicker } = await openScanner();
    const removePath = jest.spyOn(fileSystem, 'removePath');
    imagePicker.imagesToPick = [encodeQR('Grüezi', 'gif', { scale: 6, border: 8 })];
    await pressButton('Choose an image');
    await screen.findByRole('button', { name: 'Scan another code' });
    return removePath;
  }

  test('is decoded', async () => {
    await pickCodeImage();
    expect(screen.getByText('Grüezi')).toBeOnTheScreen();
  });

  test('leaves no temporary copy', async () => {
    expect(await pickCodeImage()).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/));
  });
});
