import { createJsonResponse } from '../../dev/fakes/research/createJsonResponse';
import {
  createActXml,
  FAKE_CONSOLIDATION_DATES,
  HTML_SHELL_RESPONSE,
} from '../../dev/fakes/respondAsFedlex';
import { readSearchHints } from '../../scripts/law/readSearchHints';
import { openResearchServices } from '../../test/support/research';
import { type Act, ACTS, findAct } from '../domain/law/acts';
import { parseArticleId } from '../domain/law/articleId';
import type { HttpRequest, HttpResponse } from '../ports/HttpClient';
import { ActStorage, getActPath } from './ActStorage';
import { createLawLibrary, type LawQuery } from './createLawLibrary';

const HOST = 'fedlex.data.admin.ch';
const OR = findAct('OR') as Act;
const OR_PATH = getActPath({ actId: 'OR', language: 'en' });
const [, CURRENT_DATE, FUTURE_DATE] = FAKE_CONSOLIDATION_DATES;
const RENT_QUERY: LawQuery = { question: 'Can my landlord raise rent?', uiLanguage: 'en' };
const ZEPPELIN_QUERY: LawQuery = { question: 'Where is a zeppelin moored?', uiLanguage: 'en' };
const NO_ROWS_RESPONSE = createJsonResponse({ results: { bindings: [] } });

let services: Awaited<ReturnType<typeof openResearchServices>>;

beforeEach(async () => {
  services = await openResearchServices();
});

const createResponse = (body: string, status = 200) => ({ status, headers: {}, body });
const getDownloads = () => services.lawLibrary.getActDownloads();
const downloadOr = () => getDownloads().downloadAct(OR, 'en');
const isFileRequest = ({ url }: HttpRequest) => url.endsWith('.xml');
const listVersionsAfterRelaunch = () => new ActStorage(services.fileSystem).listVersions();

async function findPassagesAfterRelaunch(query: LawQuery) {
  return (await createLawLibrary(services).findLaw(query)).passages;
}

function advanceToNextConsolidation(): void {
  services.clock.timeMs = new Date(`${FUTURE_DATE}T12:00`).getTime();
}

function interceptRequests(onRequest: (request: HttpRequest) => unknown): void {
  services.httpClient.upstream = {
    async sendRequest(request) {
      await onRequest(request);
      return services.server.sendRequest(request);
    },
  };
}

function replaceResponses(
  matchesRequest: (request: HttpRequest) => boolean,
  response: HttpResponse | 'no-response',
): void {
  const { responseByHost } = services.server;
  interceptRequests(request =>
    matchesRequest(request) ? responseByHost.set(HOST, response) : responseByHost.delete(HOST),
  );
}

describe('downloadAct', () => {
  test('stores the consolidation in force, not a future one', async () => {
    await downloadOr();
    expect(await listVersionsAfterRelaunch()).toMatchObject([
      { actId: 'OR', consolidationDate: CURRENT_DATE, nextConsolidationDate: FUTURE_DATE },
    ]);
  });

  test.each(['ru', 'sr-Latn'] as const)('stores the German text for %s', async language => {
    await getDownloads().downloadAct(OR, language);
    expect(await listVersionsAfterRelaunch()).toMatchObject([{ textLanguage: 'de' }]);
  });

  test('stores the German text if the consolidation has no English translation', async () => {
    replaceResponses(({ body = '' }) => body.includes('ENG'), NO_ROWS_RESPONSE);
    await downloadOr();
    expect(await listVersionsAfterRelaunch()).toMatchObject([{ textLanguage: 'de' }]);
  });

  test('does not fetch the file of a stored consolidation again', async () => {
    await downloadOr();
    services.httpClient.requests.length = 0;
    await downloadOr();
    expect(services.httpClient.requests.filter(isFileRequest)).toEqual([]);
  });

  test('replaces a superseded version', async () => {
    await downloadOr();
    advanceToNextConsolidation();
    await downloadOr();
    expect(await listVersionsAfterRelaunch()).toMatchObject([{ consolidationDate: FUTURE_DATE }]);
  });

  describe.each([
    ['query', (request: HttpRequest) => !isFileRequest(request)],
    ['file', isFileRequest],
  ])('keeps the previous version if the %s response is', (_step, matchesRequest) => {
    test.each([
      ['empty', createResponse(''), 'failed'],
      ['truncated', createResponse(createActXml(OR).slice(0, -40)), 'failed'],
      ['malformed', createResponse(createActXml(OR).replace('</p>', '</b>')), 'failed'],
      ['without articles', createResponse(createActXml(OR, '')), 'failed'],
      ['another act', createResponse(createActXml({ srNumber: '210' })), 'failed'],
      ['the HTML shell', HTML_SHELL_RESPONSE, 'failed'],
      ['rate-limited', createResponse('', 429), 'rate-limited'],
      ['later than the timeout', 'no-response' as const, 'failed'],
    ])('%s', async (_name, response, expectedOutcome) => {
      await downloadOr();
      advanceToNextConsolidation();
      replaceResponses(matchesRequest, response);
      expect(await downloadOr()).toBe(expectedOutcome);
      expect(await listVersionsAfterRelaunch()).toMatchObject([
        { consolidationDate: CURRENT_DATE },
      ]);
    });
  });

  test('keeps the previous version if the disk fills during the write', async () => {
    await downloadOr();
    advanceToNextConsolidation();
    const { writeFile } = services.fileSystem;
    services.fileSystem.writeFile = async (path, content) => {
      await writeFile(path, content.slice(0, 200));
      throw new Error('ENOSPC');
    };
    expect(await downloadOr()).toBe('storage-failed');
    expect((await findPassagesAfterRelaunch(ZEPPELIN_QUERY))[0]?.id).toBe('OR 2001');
  });

  test('keeps the previous version if the app is killed before the rename', async () => {
    await downloadOr();
    advanceToNextConsolidation();
    await new Promise<void>(resolve => {
      services.fileSystem.moveFile = () => new Promise(() => resolve());
      void downloadOr();
    });
    expect(await listVersionsAfterRelaunch()).toMatchObject([{ consolidationDate: CURRENT_DATE }]);
  });

  test('replaces a damaged file', async () => {
    await downloadOr();
    const content = await services.fileSystem.readText(OR_PATH);
    await services.fileSystem.writeFile(OR_PATH, content.slice(0, -10));
    await downloadOr();
    expect(await services.fileSystem.readText(OR_PATH)).toBe(content);
  });

  test('sends nothing with research off', async () => {
    await services.settings.updateSettings({ researchEnabled: false });
    await downloadOr();
    expect(services.httpClient.requests).toEqual([]);
  });
});

describe('downloadActs', () => {
  test('stops when Fedlex limits the rate', async () => {
    replaceResponses(() => true, createResponse('', 429));
    await getDownloads().downloadActs(ACTS, 'de');
    expect(services.httpClient.requests).toHaveLength(1);
  });

  test('continues after an act that is missing', async () => {
    replaceResponses(({ url }) => url.includes(OR.eliPath), HTML_SHELL_RESPONSE);
    await getDownloads().downloadActs(ACTS, 'de');
    expect(await listVersionsAfterRelaunch()).toHaveLength(ACTS.length - 1);
  });

  test('stores nothing after it is cancelled', async () => {
    interceptRequests(request => isFileRequest(request) && getDownloads().cancelDownloads());
    await getDownloads().downloadActs(ACTS, 'de');
    expect(await listVersionsAfterRelaunch()).toEqual([]);
  });
});

describe('with a downloaded act', () => {
  beforeEach(async () => {
    await downloadOr();
    services.httpClient.requests.length = 0;
  });

  test('findLaw returns the official text of an article without an entry', async () => {
    expect((await findPassagesAfterRelaunch(ZEPPELIN_QUERY))[0]).toMatchObject({
      id: 'OR 2001',
      kind: 'official-text',
      text: expect.stringContaining('mooring mast'),
    });
  });

  test('findLaw sends no request', async () => {
    advanceToNextConsolidation();
    await services.lawLibrary.findLaw(RENT_QUERY);
    expect(services.httpClient.requests).toEqual([]);
  });

  test('findLaw keeps the best entries', async () => {
    const { passages } = await createLawLibrary({ clock: services.clock }).findLaw(RENT_QUERY);
    expect((await findPassagesAfterRelaunch(RENT_QUERY)).map(({ id }) => id)).toEqual(
      expect.arrayContaining(passages.slice(0, 3).map(({ id }) => id)),
    );
  });

  test('findLaw replaces the summary of a changed article with the official text', async () => {
    const passages = await findPassagesAfterRelaunch(RENT_QUERY);
    expect(passages.find(({ id }) => id === 'OR 269d')).toMatchObject({
      kind: 'changed-text',
      text: expect.stringContaining('printed in green'),
    });
  });

  test('findLaw says that a cited article is repealed', async () => {
    const passages = await findPassagesAfterRelaunch({
      question: 'Art. 2003 CO',
      uiLanguage: 'en',
    });
    expect(passages[0]?.text).toMatch(/no longer in force/);
  });

  test('findLaw marks the text as outdated once the next consolidation applies', async () => {
    advanceToNextConsolidation();
    expect((await findPassagesAfterRelaunch(ZEPPELIN_QUERY))[0]?.mayBeOutdated).toBe(true);
  });

  test('findLaw rebuilds an index of another version', async () => {
    const content = await services.fileSystem.readText(OR_PATH);
    await services.fileSystem.writeFile(OR_PATH, content.replace(/\n.*$/, '\n{"indexVersion":0}'));
    expect((await findPassagesAfterRelaunch(ZEPPELIN_QUERY))[0]?.id).toBe('OR 2001');
  });

  test('findLaw omits the act after it is removed', async () => {
    await services.lawLibrary.findLaw(ZEPPELIN_QUERY);
    await getDownloads().removeAct('OR');
    const { passages } = await services.lawLibrary.findLaw(ZEPPELIN_QUERY);
    expect(passages.map(({ id }) => id)).not.toContain('OR 2001');
  });

  test('checkCitations does not verify an article that was not in the prompt', async () => {
    const { unverifiedCitations } = await services.lawLibrary.checkCitations('Art. 2001 CO', []);
    expect(unverifiedCitations).toEqual(['OR 2001']);
  });
});

describe('researchLaw', () => {
  test('downloads the act of a question and links its articles', async () => {
    expect((await services.lawLibrary.researchLaw(RENT_QUERY)).links).toContainEqual({
      title: 'Fedlex: Art. 269d CO',
      url: 'https://www.fedlex.admin.ch/eli/cc/27/317_321_377/en#art_269_d',
    });
  });

  test('downloads the act of a cited article that has no entry', async () => {
    await services.lawLibrary.researchLaw({ question: 'Art. 2001 KVG', uiLanguage: 'de' });
    expect(await listVersionsAfterRelaunch()).toMatchObject([{ actId: 'KVG' }]);
  });

  test('sends no word of the question', async () => {
    await services.lawLibrary.researchLaw(RENT_QUERY);
    expect(JSON.stringify(services.httpClient.requests)).not.toMatch(/landlord|raise|rent|269/);
  });

  test('checks an act once a day', async () => {
    const query: LawQuery = { question: 'Art. 2001 CO', uiLanguage: 'en' };
    await services.lawLibrary.researchLaw(query);
    services.httpClient.requests.length = 0;
    await services.lawLibrary.researchLaw(query);
    expect(services.httpClient.requests).toEqual([]);
  });

  test('sends nothing for a question that is not about law', async () => {
    await services.lawLibrary.researchLaw({ ...RENT_QUERY, question: 'Write a poem about autumn' });
    expect(services.httpClient.requests).toEqual([]);
  });

  test('sends nothing with research off', async () => {
    await services.settings.updateSettings({ researchEnabled: false });
    await services.lawLibrary.researchLaw(RENT_QUERY);
    expect(services.httpClient.requests).toEqual([]);
  });

  test.each([
    ['source-failed', NO_ROWS_RESPONSE],
    ['rate-limited', createResponse('', 429)],
  ])('returns the note %s', async (code, response) => {
    replaceResponses(() => true, response);
    const { notes } = await services.lawLibrary.researchLaw(RENT_QUERY);
    expect(notes).toEqual([{ code, source: 'fedlex' }]);
  });

  describe('with a slow download', () => {
    const query: LawQuery = { question: 'Art. 2001 OR', uiLanguage: 'de' };
    let releaseResponses: () => void;

    function finishDownload(): Promise<unknown> {
      releaseResponses();
      return new Promise(resolve => getDownloads().store.subscribe(resolve));
    }

    beforeEach(() => {
      const release = new Promise<void>(resolve => {
        releaseResponses = resolve;
      });
      interceptRequests(() => release);
    });

    test('returns a note after the timeout', async () => {
      const { notes } = await services.lawLibrary.researchLaw(query, { timeoutMs: 1 });
      await finishDownload();
      expect(notes).toEqual([{ code: 'act-loading' }]);
    });

    test('stores the act after the timeout', async () => {
      await services.lawLibrary.researchLaw(query, { timeoutMs: 1 });
      await finishDownload();
      expect(await listVersionsAfterRelaunch()).toMatchObject([{ actId: 'OR' }]);
    });

    test('stops waiting when the signal aborts', async () => {
      const controller = new AbortController();
      getDownloads().store.subscribe(() => controller.abort());
      const findings = await services.lawLibrary.researchLaw(query, { signal: controller.signal });
      await finishDownload();
      expect(findings).toEqual({ links: [], notes: [] });
    });
  });
});

test('a search hint finds an article whose text shares no word with the question', async () => {
  const [hint] = readSearchHints().filter(({ articleId }) => articleId.startsWith('OR '));
  const articleXml = `<article eId="art_1"><num>Art. ${parseArticleId(hint.articleId).article}</num><paragraph><content><p>Lorem ipsum.</p></content></paragraph></article>`;
  replaceResponses(isFileRequest, createResponse(createActXml(OR, articleXml)));
  await downloadOr();

  const passages = await findPassagesAfterRelaunch({ question: hint.texts.en, uiLanguage: 'en' });

  expect(passages.map(({ id }) => id)).toContain(hint.articleId);
});
