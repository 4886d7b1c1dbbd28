import { createJsonResponse } from '../../dev/fakes/research/createJsonResponse';
import { respondAsResearchSource } from '../../dev/fakes/research/respondAsResearchSource';
import { createSoapResponse } from '../../dev/fakes/research/respondAsUidRegister';
import { openResearchServices } from '../../test/support/research';
import type { Language } from '../domain/language';
import { createBackendWeatherSource } from './createBackendWeatherSource';
import { createResearchClient } from './createResearchClient';
import { researchQuestion } from './researchQuestion';

type ResearchServices = Parameters<typeof researchQuestion>[0];

function askQuestion(services: ResearchServices, question: string, language: Language = 'en') {
  return researchQuestion(services, { question, language, isVoice: true });
}

const TOO_MANY_REQUESTS = {
  status: 429,
  headers: { 'retry-after': '60' },
  body: 'Too many requests',
};

describe.each([
  {
    source: 'companies',
    host: 'www.uid-wse.admin.ch',
    question: 'Is Muster AG active?',
    noResult: createSoapResponse(200, '<SearchResponse><SearchResult/></SearchResponse>'),
    rateLimit: createSoapResponse(
      500,
      '<s:Fault><faultstring>Request_limit_exceeded</faultstring></s:Fault>',
    ),
  },
  {
    source: 'rates',
    host: 'www.backend-rates.bazg.admin.ch',
    question: '100 EUR in CHF',
    noResult: createJsonResponse({ error: 'Not Found' }, 404),
    rateLimit: TOO_MANY_REQUESTS,
  },
  {
    source: 'holidays',
    host: 'openholidaysapi.org',
    question: 'Public holidays in Zurich',
    noResult: createJsonResponse([]),
    rateLimit: TOO_MANY_REQUESTS,
  },
  {
    source: 'encyclopedia',
    host: 'en.wikipedia.org',
    question: 'What is usufruct?',
    noResult: createJsonResponse({ query: { search: [] } }),
    rateLimit: TOO_MANY_REQUESTS,
  },
  {
    source: 'weather',
    host: 'backend.publisher.example',
    question: 'What is the weather in Bern?',
    noResult: createJsonResponse(null),
    rateLimit: TOO_MANY_REQUESTS,
  },
])('$source', ({ source, host, question, noResult, rateLimit }) => {
  /** Replaces FakeWeatherSource, so that weather requests reach the loopback server too. */
  async function openHttpServices() {
    const services = await openResearchServices();
    const weatherSource = createBackendWeatherSource(services);
    return { ...services, researchClient: createResearchClient({ ...services, weatherSource }) };
  }

  // WeatherSource does not report the HTTP status of a failure.
  const rateLimitCode = source === 'weather' ? 'source-failed' : 'rate-limited';

  test.each([
    ['an empty result', noResult, 'no-result'],
    ['an empty body', { status: 200, headers: {}, body: '' }, 'source-failed'],
    ['an HTML page', { status: 200, headers: {}, body: '<html><p>Login</html>' }, 'source-failed'],
    ['JSON of another shape', createJsonResponse({ error: 1 }), 'source-failed'],
    ['a rate limit', rateLimit, rateLimitCode],
    ['a timeout', 'no-response', 'source-failed'],
  ] as const)('%s gives only a note', async (_name, response, code) => {
    const services = await openHttpServices();
    services.server.responseByHost.set(host, response);
    expect(await askQuestion(services, question)).toEqual({
      passages: [],
      links: [],
      notes: [{ code, source }],
    });
  });

  test('gets no request while research is off', async () => {
    const services = await openHttpServices();
    await services.settings.updateSettings({ researchEnabled: false });
    await askQuestion(services, question);
    expect(services.httpClient.requests).toEqual([]);
  });

  test('gets no request while the device is offline', async () => {
    const services = await openHttpServices();
    services.networkMonitor.setStatus('offline');
    await askQuestion(services, question);
    expect(services.httpClient.requests).toEqual([]);
  });

  test('does not receive an AHV number in the question', async () => {
    const services = await openHttpServices();
    await askQuestion(services, `${question} 756.1234.5678.97`);
    expect(JSON.stringify(services.httpClient.requests)).not.toMatch(/756|5678/);
  });
});

test('a company links to its register entry', async () => {
  const { links } = await askQuestion(
    await openResearchServices(),
    'Is Muster & Söhne GmbH active?',
  );
  expect(links).toEqual([
    {
      title: 'UID: Muster & Söhne GmbH',
      url: 'https://www.uid.admin.ch/Detail.aspx?uid_id=CHE-999.999.996',
    },
  ]);
});

test('a UID gives the name, seat and status', async () => {
  const { passages } = await askQuestion(await openResearchServices(), 'Who is CHE-123.456.788?');
  expect(passages[0]?.text).toMatch(/Muster AG.*8001 Zürich.*status: active/);
});

test('a UID with a wrong check digit gives a note', async () => {
  const { notes } = await askQuestion(await openResearchServices(), 'Who is CHE-123.456.789?');
  expect(notes).toEqual([{ code: 'invalid-uid' }]);
});

test('an amount is converted in code', async () => {
  const { passages } = await askQuestion(await openResearchServices(), '25000 yen in CHF');
  expect(passages[0]?.text).toContain('JPY\u00a025’000.00 = CHF\u00a0135.80');
});

test('a rate has the note that bank rates differ', async () => {
  const { notes } = await askQuestion(await openResearchServices(), 'EUR exchange rate');
  expect(notes).toContainEqual({ code: 'bank-rates-differ' });
});

test("a canton's holidays leave out those of its districts", async () => {
  const { passages } = await askQuestion(await openResearchServices(), 'Public holidays in Zurich');
  expect(passages[0]?.text).toContain('02.01.2027 Berchtoldstag (optional); 01.08.2027');
});

test('Serbian Cyrillic from Wikipedia becomes Latin', async () => {
  const services = await openResearchServices();
  const searchAndSummary = {
    query: { search: [{ title: 'Хипотека' }] },
    type: 'standard',
    title: 'Хипотека',
    extract: 'Заложно право',
    content_urls: { desktop: { page: 'https://sr.wikipedia.org/wiki/Hipoteka' } },
  };
  services.server.responseByHost.set('sr.wikipedia.org', createJsonResponse(searchAndSummary));
  const { passages } = await askQuestion(services, 'Šta je hipoteka?', 'sr-Latn');
  expect(passages[0]?.text).toContain('Založno pravo');
});

test('a disambiguation page is skipped', async () => {
  const { links } = await askQuestion(await openResearchServices(), 'What is usufruct?');
  expect(links).toEqual([
    { title: 'Wikipedia: usufruct', url: 'https://en.wikipedia.org/wiki/usufruct' },
  ]);
});

test('personal data replaces the encyclopedia with a note', async () => {
  const findings = await askQuestion(await openResearchServices(), 'What is AHV? 756.1234.5678.97');
  expect(findings).toEqual({ passages: [], links: [], notes: [{ code: 'personal-data' }] });
});

test('a failed source does not affect another', async () => {
  const services = await openResearchServices();
  services.server.responseByHost.set('www.backend-rates.bazg.admin.ch', 'no-response');
  const { notes } = await askQuestion(services, 'EUR exchange rate and public holidays in Bern');
  expect(notes).toEqual([
    { code: 'source-failed', source: 'rates' },
    { code: 'unofficial-holidays' },
  ]);
});

test('an exchange rate needs online research while research is off', async () => {
  const services = await openResearchServices();
  await services.settings.updateSettings({ researchEnabled: false });
  const { notes } = await askQuestion(services, '100 EUR in CHF');
  expect(notes).toEqual([
    { code: 'needs-online-research', source: 'rates', reason: 'research-off' },
  ]);
});

test('a full disk gives a note instead of an error', async () => {
  const services = await openResearchServices();
  services.database.applyChanges = () => Promise.reject(new Error('SQLITE_FULL'));
  const { notes } = await askQuestion(services, '100 EUR in CHF');
  expect(notes).toEqual([{ code: 'source-failed', source: 'rates' }]);
});

test('an aborted question sends nothing', async () => {
  const services = await openResearchServices();
  const controller = new AbortController();
  controller.abort();
  await researchQuestion(services, {
    question: '100 EUR in CHF',
    language: 'en',
    isVoice: false,
    signal: controller.signal,
  });
  expect(services.httpClient.requests).toEqual([]);
});

describe('a source that needs three consecutive requests', () => {
  afterEach(() => jest.useRealTimers());

  async function askSlowEncyclopedia(responseDelayMs: number) {
    const services = await openResearchServices();
    services.database.applyChanges = async () => {};
    services.httpClient.upstream = {
      sendRequest: request =>
        new Promise((resolve, reject) => {
          setTimeout(() => resolve(respondAsResearchSource(request)), responseDelayMs);
          request.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        }),
    };
    jest.useFakeTimers();
    const findings = askQuestion(services, 'What is usufruct?');
    await jest.advanceTimersByTimeAsync(10_000);
    return findings;
  }

  test('is used if they take 9 s in total', async () => {
    expect((await askSlowEncyclopedia(3000)).passages).toHaveLength(1);
  });

  test('is abandoned after 10 s in total', async () => {
    expect((await askSlowEncyclopedia(4000)).notes).toEqual([
      { code: 'source-failed', source: 'encyclopedia' },
    ]);
  });
});
