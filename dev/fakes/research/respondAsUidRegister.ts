import { decode, encode } from 'html-entities';
import { foldText, splitFoldedWords } from '../../../src/domain/text/foldText';
import type { HttpRequest, HttpResponse } from '../../../src/ports/HttpClient';

/** Invented companies. */
const COMPANIES = [
  {
    uid: '123456788',
    name: 'Muster AG',
    postalCode: '8001',
    town: 'Zürich',
    canton: 'ZH',
    status: 3,
  },
  {
    uid: '999999996',
    name: 'Muster & Söhne GmbH',
    postalCode: '3011',
    town: 'Bern',
    canton: 'BE',
    status: 4,
  },
  {
    uid: '111111118',
    name: 'Muster Immobilien SA',
    postalCode: '1204',
    town: 'Genève',
    canton: 'GE',
    status: 5,
  },
];

function formatRecord({
  uid,
  name,
  postalCode,
  town,
  canton,
  status,
}: (typeof COMPANIES)[number]): string {
  return `<organisation xmlns="http://www.ech.ch/xmlns/eCH-0108/5">
    <organisationIdentification>
      <uid><uidOrganisationIdCategorie>CHE</uidOrganisationIdCategorie><uidOrganisationId>${uid}</uidOrganisationId></uid>
      <organisationName>${encode(name)}</organisationName>
    </organisationIdentification>
    <address><addressCategory>POBOX</addressCategory><town>Postfach</town></address>
    <address>
      <addressCategory>LEGAL</addressCategory><street>Beispielweg</street><houseNumber>12</houseNumber>
      <town>${town}</town><swissZipCode>${postalCode}</swissZipCode>
      <cantonAbbreviation>${canton}</cantonAbbreviation><countryIdISO2>CH</countryIdISO2>
    </address>
  </organisation>
  <uidregInformation><uidregStatusEnterpriseDetail>${status}</uidregStatusEnterpriseDetail></uidregInformation>
  <vatRegisterInformation><vatStatus>2</vatStatus><vatEntryStatus>${status === 5 ? 2 : 1}</vatEntryStatus></vatRegisterInformation>`;
}

export function createSoapResponse(status: number, content: string): HttpResponse {
  const body = `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${content}</s:Body></s:Envelope>`;
  return { status, headers: { 'content-type': 'text/xml; charset=utf-8' }, body };
}

export function respondAsUidRegister({ body = '' }: HttpRequest): HttpResponse {
  const uid = /:uidOrganisationId>(\d+)</.exec(body)?.[1];
  if (uid) {
    const records = COMPANIES.filter(company => company.uid === uid).map(
      company => `<organisationType>${formatRecord(company)}</organisationType>`,
    );
    return createSoapResponse(
      200,
      `<GetByUIDResponse><GetByUIDResult>${records.join('')}</GetByUIDResult></GetByUIDResponse>`,
    );
  }
  const words = splitFoldedWords(decode(/:organisationName>([^<]*)</.exec(body)?.[1]));
  const items = COMPANIES.filter(({ name }) =>
    words.every(word => foldText(name).includes(word)),
  ).map(
    company =>
      `<uidEntitySearchResultItem><organisation>${formatRecord(company)}</organisation><rating>100</rating></uidEntitySearchResultItem>`,
  );
  return createSoapResponse(
    200,
    `<SearchResponse><SearchResult>${items.join('')}</SearchResult></SearchResponse>`,
  );
}
