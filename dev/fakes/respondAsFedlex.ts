import { type Act, ACTS } from '../../src/domain/law/acts';
import type { HttpRequest, HttpResponse } from '../../src/ports/HttpClient';
import { createJsonResponse } from './research/createJsonResponse';

/** The last one is in the future for FakeClock. */
export const FAKE_CONSOLIDATION_DATES = ['2020-01-01', '2025-01-01', '2040-01-01'] as const;

/** What Fedlex sends for a file that does not exist. */
export const HTML_SHELL_RESPONSE: HttpResponse = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<!doctype html><html><head><title>Casemates</title></head><body></body></html>',
};

const SYNTHETIC_LABEL = 'Synthetic text for development, not Swiss law.';

/** OR 269d has an entry, so its synthetic text shows how a changed article looks. */
const SYNTHETIC_ARTICLES = [
  { number: '269d', heading: 'Changed rule', text: 'A rent increase must be printed in green.' },
  { number: '2001', heading: 'Zeppelin mooring', text: 'A zeppelin is moored to a mooring mast.' },
  { number: '2002', heading: 'Alphorn tuning', text: 'An alphorn is tuned before sunrise.' },
];

/** Serves each of the 25 acts with the same few synthetic articles, in every language. */
export function respondAsFedlex({ url, body = '' }: HttpRequest): HttpResponse {
  const query = new URLSearchParams(body).get('query');
  if (query !== null) return createJsonResponse({ results: { bindings: answerQuery(query) } });
  const act = ACTS.find(({ eliPath }) => url.includes(`/${eliPath}/`));
  if (!act) return HTML_SHELL_RESPONSE;
  return { status: 200, headers: { 'content-type': 'application/xml' }, body: createActXml(act) };
}

function answerQuery(query: string): object[] {
  const act = ACTS.find(({ eliPath }) => query.includes(`/${eliPath}>`));
  if (!act) return [];
  const languageCode = /authority\/language\/(\w+)/.exec(query)?.[1];
  if (!languageCode) {
    return FAKE_CONSOLIDATION_DATES.map(value => ({ applic: { type: 'typed-literal', value } }));
  }
  const value = `https://fedlex.data.admin.ch/filestore/${act.eliPath}/synthetic-${languageCode}.xml`;
  return [{ url: { type: 'uri', value } }];
}

/** Wraps bodyXml in an Akoma Ntoso document of act. */
export function createActXml(act: Pick<Act, 'srNumber'>, bodyXml = createSyntheticBody()): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<akomaNtoso xmlns="http://docs.oasis-open.org/legaldocml/ns/akn/3.0" xmlns:fedlex="http://fedlex.admin.ch/">
<act><meta><FRBRnumber value="${act.srNumber}"/></meta><body>${bodyXml}</body></act></akomaNtoso>`;
}

function createSyntheticBody(): string {
  const articles = SYNTHETIC_ARTICLES.map(
    ({ number, heading, text }) => `<article eId="art_${number}">
      <num><b>Art. ${number}</b></num><heading>${heading} (synthetic)</heading>
      <paragraph><num>1</num><content><p>${text}</p></content></paragraph>
      <paragraph><num>2</num><content><p>${SYNTHETIC_LABEL}</p></content></paragraph>
    </article>`,
  );
  return `${articles.join('')}<article eId="art_2003"><num>Art. 2003</num></article>`;
}
