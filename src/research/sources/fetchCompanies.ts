import { encode } from 'html-entities';
import type { TNode } from 'txml/txml';
import { type Company, type CompanyQuery, formatUid } from '../../domain/research/company';
import { createFailure, parseResponse, type ResearchResult } from '../ResearchResult';
import type { SourceContext } from './SourceContext';
import { findElements, getElementText, parseXmlRoot } from './xmlElements';

const ENDPOINT_URL = 'https://www.uid-wse.admin.ch/V5.0/PublicServices.svc';
const NAMESPACE = 'http://www.uid.admin.ch/xmlns/uid-wse';
/** The register's own limit. */
export const MAX_COMPANY_COUNT = 30;

/** uidregStatusEnterpriseDetail of eCH-0108. */
const STATUS_BY_CODE: Record<string, Company['status']> = {
  1: 'provisional',
  2: 'provisional',
  3: 'active',
  4: 'active',
  5: 'deleted',
  6: 'deleted',
  7: 'deleted',
};

/** Queries the UID register. Hits for a name are candidates, best first. */
export async function fetchCompanies(
  { researchClient, signal }: SourceContext,
  query: Exclude<CompanyQuery, { kind: 'invalid-uid' }>,
): Promise<ResearchResult<Company[]>> {
  const { operation, term, element } =
    query.kind === 'uid' ? createUidCall(query.uid) : createSearchCall(query.name);
  const response = await researchClient.sendRequest({
    url: ENDPOINT_URL,
    method: 'POST',
    headers: {
      'Content-Type': 'text/xml; charset=utf-8',
      SOAPAction: `"${NAMESPACE}/IPublicServices/${operation}"`,
    },
    body: `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${element}</s:Body></s:Envelope>`,
    terms: [term],
    // SOAP faults, including the rate limit, have status 500.
    acceptedStatuses: [200, 500],
    signal,
  });
  const faultBody = response.isOk && response.value.status === 500 ? response.value.body : '';
  if (faultBody.includes('Request_limit_exceeded')) return createFailure('rate-limited');
  const result = parseResponse(response, parseCompanies);
  return result.isOk && result.value.length === 0 ? createFailure('not-found') : result;
}

function createUidCall(uid: string) {
  const element =
    `<GetByUID xmlns="${NAMESPACE}" xmlns:c="http://www.ech.ch/xmlns/eCH-0097/5">` +
    '<uid><c:uidOrganisationIdCategorie>CHE</c:uidOrganisationIdCategorie>' +
    `<c:uidOrganisationId>${uid}</c:uidOrganisationId></uid></GetByUID>`;
  return { operation: 'GetByUID', term: formatUid(uid), element };
}

function createSearchCall(name: string) {
  const element =
    `<Search xmlns="${NAMESPACE}" xmlns:a="${NAMESPACE}/5" xmlns:b="${NAMESPACE}-shared/2">` +
    '<searchParameters><a:uidEntitySearchParameters>' +
    `<a:organisationName>${encode(name, { level: 'xml' })}</a:organisationName>` +
    '</a:uidEntitySearchParameters></searchParameters>' +
    `<config><b:searchMode>Auto</b:searchMode><b:maxNumberOfRecords>${MAX_COMPANY_COUNT}</b:maxNumberOfRecords>` +
    '<b:searchNameAndAddressHistory>false</b:searchNameAndAddressHistory></config></Search>';
  return { operation: 'Search', term: name, element };
}

export function parseCompanies(xml: string): Company[] {
  const envelope = parseXmlRoot(xml, 'Envelope');
  const [uidResult] = findElements(envelope, 'Body/GetByUIDResponse');
  if (uidResult) return findElements(uidResult, 'GetByUIDResult/organisationType').map(readCompany);
  const [searchResult] = findElements(envelope, 'Body/SearchResponse');
  if (!searchResult)
    throw new Error('Expected GetByUIDResponse or SearchResponse in the SOAP body');
  return findElements(searchResult, 'SearchResult/uidEntitySearchResultItem/organisation').map(
    readCompany,
  );
}

function readCompany(record: TNode): Company {
  const [identification] = findElements(record, 'organisation/organisationIdentification');
  const name = getElementText(identification, 'organisationName');
  const uid = getElementText(identification, 'uid/uidOrganisationId');
  if (name === '' || !/^\d{9}$/.test(uid)) {
    throw new Error('Expected organisationName and a nine-digit uidOrganisationId');
  }
  const address = findElements(record, 'organisation/address').find(
    element => getElementText(element, 'addressCategory') === 'LEGAL',
  );
  return {
    uid,
    party: {
      name,
      street: getElementText(address, 'street'),
      buildingNumber: getElementText(address, 'houseNumber'),
      postalCode:
        getElementText(address, 'swissZipCode') || getElementText(address, 'foreignZipCode'),
      town: getElementText(address, 'town'),
      countryCode: getElementText(address, 'countryIdISO2') || 'CH',
    },
    cantonCode: getElementText(address, 'cantonAbbreviation'),
    status:
      STATUS_BY_CODE[getElementText(record, 'uidregInformation/uidregStatusEnterpriseDetail')] ??
      'unknown',
    vatStatus: readVatStatus(record),
  };
}

/** vatStatus is 2 for registered and 3 for not registered; vatEntryStatus is 2 for terminated. */
function readVatStatus(record: TNode): Company['vatStatus'] {
  const vatStatus = getElementText(record, 'vatRegisterInformation/vatStatus');
  const isTerminated = getElementText(record, 'vatRegisterInformation/vatEntryStatus') === '2';
  if (isTerminated || vatStatus === '3') return 'not-registered';
  return vatStatus === '2' ? 'registered' : 'unknown';
}
