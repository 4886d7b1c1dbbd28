import fc from 'fast-check';
import { classifyQrCode } from './classifyQrCode';

test.each(['intent://scan', 'file:///notes.txt', 'tel:*21*123#', 'https://example.com/a b'])(
  'treats %s as text',
  text => {
    expect(classifyQrCode(text)).toEqual({ kind: 'text', text });
  },
);

test('names the real host of a link with a user name', () => {
  expect(classifyQrCode('https://bank.example@other.example/')).toMatchObject({
    host: 'other.example',
    isDisguised: true,
  });
});

test('lower-cases the scheme of a link in capitals', () => {
  expect(classifyQrCode('HTTPS://EXAMPLE.COM/A')).toMatchObject({
    url: 'https://EXAMPLE.COM/A',
    isEncrypted: true,
  });
});

test('unescapes a Wi-Fi password', () => {
  expect(classifyQrCode('WIFI:T:WPA;S:Café;P:a\\;b;;')).toEqual({
    kind: 'wifi',
    networkName: 'Café',
    password: 'a;b',
  });
});

test('recognizes a truncated QR bill', () => {
  expect(classifyQrCode('SPC\n0200\n1').kind).toBe('malformedQrBill');
});

test('offers only web, e-mail and phone links for any text', () => {
  const prefixes = fc.constantFrom('', 'https://', 'HTTP:', 'tel:', 'WIFI:', 'SPC\n', 'app:');
  fc.assert(
    fc.property(prefixes, fc.string(), (prefix, suffix) => {
      const content = classifyQrCode(prefix + suffix);
      return !('url' in content) || /^(https?|mailto|tel):/.test(content.url);
    }),
  );
});
