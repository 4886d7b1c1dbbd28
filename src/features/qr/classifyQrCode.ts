import { type ParsedQrBill, parseQrBill } from '../../domain/qrBill/parseQrBill';

/** Browsers end the authority at a backslash too, and ignore everything up to its last @. */
const WEB_URL_PATTERN = /^(https?):\/\/([^/\\?#]+)/i;
const CONTACT_URL_PATTERN = /^(mailto:|tel:\+?[\d().-]+$)/i;
const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cc}\p{Cf}]/u;
const WIFI_FIELD_PATTERN = /(?:\\.|[^\\;])+/g;

export interface WebLink {
  kind: 'webLink';
  url: string;
  host: string;
  isEncrypted: boolean;
  /** The address has a user name or characters that can imitate another host. */
  isDisguised: boolean;
}

export type QrContent =
  | WebLink
  | ({ kind: 'qrBill' } & ParsedQrBill)
  | { kind: 'contactLink'; url: string }
  | { kind: 'wifi'; networkName: string; password: string }
  | { kind: 'malformedQrBill' | 'text'; text: string };

/** Only web, e-mail and phone links can be opened. Any other scheme is text. */
export function classifyQrCode(text: string): QrContent {
  const parsedBill = parseQrBill(text);
  if (parsedBill) return { kind: 'qrBill', ...parsedBill };
  if (/^SPC\r?\n/.test(text)) return { kind: 'malformedQrBill', text };
  if (/^WIFI:/i.test(text)) return parseWifiCode(text);
  return parseLink(text.trim()) ?? { kind: 'text', text };
}

function parseLink(text: string): QrContent | null {
  if (INVISIBLE_CHARACTER_PATTERN.test(text)) return null;
  // Codes are often in capitals, and Android matches a scheme case-sensitively.
  const url = text.replace(/^\w+:/, scheme => scheme.toLowerCase());
  if (CONTACT_URL_PATTERN.test(url)) return { kind: 'contactLink', url };
  const [, scheme, authority] = WEB_URL_PATTERN.exec(url) ?? [];
  if (authority === undefined) return null;
  return {
    kind: 'webLink',
    url,
    host: authority.slice(authority.lastIndexOf('@') + 1).toLowerCase(),
    isEncrypted: scheme === 'https',
    isDisguised: /[^\w.:-]|xn--/i.test(authority),
  };
}

function parseWifiCode(text: string): QrContent {
  const fields = text.slice('WIFI:'.length).match(WIFI_FIELD_PATTERN) ?? [];
  const getValue = (prefix: string) =>
    fields
      .find(field => field.startsWith(prefix))
      ?.slice(prefix.length)
      .replace(/\\(.)/g, '$1') ?? '';
  const networkName = getValue('S:');
  return networkName === ''
    ? { kind: 'text', text }
    : { kind: 'wifi', networkName, password: getValue('P:') };
}
