import { waitFor } from '@testing-library/react-native';
import { EXPERT_IDS } from '../../../../content/experts/experts';
import type { FakeLanguageModel } from '../../../../dev/fakes/FakeLanguageModel';
import { createTestPorts } from '../../../../test/support/createTestPorts';
import { queryMessages, stopInterruptedMessages } from '../../../database/conversations';
import { InferenceError } from '../../../inference/InferenceError';
import { openServices } from '../../../services/openServices';
import type { ChatServices, ChatSession } from './ChatSession';
import { WEAK_MATCH_NOTE } from './findSources';
import { RESERVED_OUTPUT_TOKEN_COUNT } from './fitHistory';
import { openChatSession } from './openChatSession';

const QUESTION = 'Can my landlord raise the rent?';

let languageModel: FakeLanguageModel;
let services: ChatServices;
let session: ChatSession;

beforeEach(async () => {
  const ports = createTestPorts();
  languageModel = ports.languageModel;
  services = await openServices(ports);
  await services.settings.updateSettings({ uiLanguage: 'en' });
  session = await openChatSession(services);
});

async function askQuestion(question: string, answer = 'Yes.') {
  languageModel.scriptedAnswers.push(answer);
  await session.sendQuestion(question);
  await session.waitForAnswer();
  return getStoredAnswer();
}

async function getStoredAnswer() {
  return (await queryMessages(services.database, session.conversationId, 1))[0];
}

function getLastPrompt(): string {
  const messages = languageModel.requests.at(-1)?.messages ?? [];
  return messages.map(message => message.content).join('\n');
}

describe('prompt', () => {
  test.each(EXPERT_IDS)('a legal question to the expert %s gets six entries', async expertId => {
    session.selectExpert(expertId);
    await askQuestion(QUESTION);
    expect(getLastPrompt().match(/^\[Art\. /gm)).toHaveLength(6);
  });

  test('a question outside the law gets no entries from a non-legal expert', async () => {
    session.selectExpert('education');
    expect(await askQuestion('Zyxwv qqq?')).toMatchObject({
      retrievedArticleIds: [],
      isWeakMatch: false,
    });
  });

  test('a follow-up to a legal question keeps its entries with a non-legal expert', async () => {
    session.selectExpert('general');
    await askQuestion(QUESTION);
    expect((await askQuestion('And how soon?'))?.retrievedArticleIds).toContain('OR 269d');
  });

  test('tells the model about a weak match', async () => {
    await askQuestion('Zyxwv qqq?');
    expect(getLastPrompt()).toContain(WEAK_MATCH_NOTE);
  });

  test("asks for the question's language, not the UI language", async () => {
    await askQuestion('Est-ce que mon bailleur peut augmenter le loyer ?');
    expect(getLastPrompt()).toMatch(/Réponds en français\.$/);
  });

  test('a follow-up extends the previous prompt and its answer', async () => {
    await askQuestion(QUESTION);
    const firstPrompt = getLastPrompt();
    await askQuestion('And how do I challenge it?');
    expect(getLastPrompt().startsWith(`${firstPrompt}\nYes.\n`)).toBe(true);
  });

  test.each([
    ['Thanks a lot!', QUESTION],
    ['Please say that in German', QUESTION],
    ['Vielen Dank!', 'Darf mein Vermieter die Miete erhöhen?'],
    ['Большое спасибо', 'Может ли арендодатель повысить плату?'],
  ])('"%s" keeps the law of the previous question', async (reaction, question) => {
    await askQuestion(question);
    expect((await askQuestion(reaction))?.retrievedArticleIds).toContain('OR 269d');
  });

  test('a follow-up repeats no entry', async () => {
    await askQuestion(QUESTION);
    await askQuestion(QUESTION);
    expect(getLastPrompt().match(/^\[Art\. 269d /gm)).toHaveLength(1);
  });

  test('a reopened conversation keeps its history', async () => {
    await askQuestion(QUESTION, 'Only on the form.');
    session = await openChatSession(services, session.conversationId);
    await askQuestion('Which form?');
    expect(getLastPrompt()).toContain('Only on the form.');
  });

  test('each conversation has its own cacheKey', async () => {
    await askQuestion(QUESTION);
    session = await openChatSession(services);
    await askQuestion(QUESTION);
    expect(new Set(languageModel.requests.map(request => request.cacheKey)).size).toBe(2);
  });

  test('100 turns always leave room for the answer', async () => {
    const topics = ['rent increase', 'overtime pay', 'inheritance', 'debt collection', 'divorce'];
    const tokenCounts: number[] = [];
    for (let index = 0; index < 100; index += 1) {
      await askQuestion(
        `What is the law on ${topics[index % topics.length]}?`,
        'Word. '.repeat(150),
      );
      tokenCounts.push(await languageModel.countTokens(getLastPrompt()));
    }
    expect(Math.max(...tokenCounts)).toBeLessThanOrEqual(4096 - RESERVED_OUTPUT_TOKEN_COUNT);
  });
});

describe('answer', () => {
  test("accepts a figure from the user's earlier message", async () => {
    await askQuestion('My rent is CHF 1873.');
    expect((await askQuestion(QUESTION, 'You pay CHF 1873.'))?.unsupportedFigures).toEqual([]);
  });

  test("accepts a court decision from the user's earlier message", async () => {
    await askQuestion('My landlord cites ATF 140 III 244.');
    expect((await askQuestion(QUESTION, 'See BGE 140 III 244.'))?.unverifiedCitations).toEqual([]);
  });

  test('checks no figures in a non-legal answer', async () => {
    session.selectExpert('education');
    expect((await askQuestion('Zyxwv qqq?', 'Practise for 47 days.'))?.unsupportedFigures).toEqual(
      [],
    );
  });

  test('notes an article whose known change has taken effect', async () => {
    const entries = await services.lawLibrary.listEntries('en');
    const articleId = entries.find(entry => entry.validUntilDate !== undefined)?.id;
    services.clock.getTimeMs = () => Date.UTC(2099, 0, 1);
    expect((await askQuestion(`What does ${articleId} say?`))?.researchNotes).toEqual([
      { code: 'outdated-text', articleIds: expect.arrayContaining([articleId]) },
    ]);
  });

  test('marks a truncated answer', async () => {
    jest
      .spyOn(languageModel, 'generateText')
      .mockResolvedValue({ text: 'Ye', finishReason: 'length' });
    expect(await askQuestion(QUESTION)).toMatchObject({ text: 'Ye', failureCode: 'length' });
  });

  test('stores the code of a failure', async () => {
    const error = new InferenceError('model-load-failed', 'No memory');
    jest.spyOn(languageModel, 'generateText').mockRejectedValue(error);
    expect(await askQuestion(QUESTION)).toMatchObject({
      status: 'error',
      failureCode: 'model-load-failed',
    });
  });

  test('a double tap on Send asks once', async () => {
    await Promise.all([askQuestion(QUESTION), session.sendQuestion(QUESTION)]);
    expect(languageModel.requests).toHaveLength(1);
  });

  test('after a kill, the partial text is stopped and checked', async () => {
    languageModel.isWaitingForAbort = true;
    const asking = askQuestion(QUESTION, 'See Art. 999 OR and');
    await waitFor(async () => expect((await getStoredAnswer())?.status).toBe('streaming'), {
      timeout: 30_000,
    });

    await stopInterruptedMessages(services.database);

    expect(await getStoredAnswer()).toMatchObject({
      status: 'stopped',
      text: 'See Art. 999 OR and',
      unverifiedCitations: ['OR 999'],
    });
    session.stopAnswer();
    await asking;
  });

  test('an edit that meets a full disk leaves the thread unchanged', async () => {
    await askQuestion(QUESTION);
    const { messages } = session.store.getState();
    services.database.applyChanges = () => Promise.reject(new Error('SQLITE_FULL'));
    const edit = session.sendQuestion('Can I sublet?', { replacedQuestion: messages[0] });
    await expect(edit).rejects.toThrow('SQLITE_FULL');
    expect(session.store.getState()).toMatchObject({ messages, isAnswering: false });
  });

  test('an answer that met a full disk can be saved later', async () => {
    languageModel.scriptedAnswers.push('Yes.');
    await session.sendQuestion(QUESTION);
    const fullDisk = jest
      .spyOn(services.database, 'applyChanges')
      .mockRejectedValue(new Error('ENOSPC'));
    await session.waitForAnswer();
    expect(session.store.getState().hasUnsavedAnswer).toBe(true);

    fullDisk.mockRestore();
    await session.saveAnswer();

    expect(await getStoredAnswer()).toMatchObject({ status: 'done', text: 'Yes.' });
  });
});
