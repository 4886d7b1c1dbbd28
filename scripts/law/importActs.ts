import { nodeCryptography } from '../../dev/node/nodeCryptography';
import { toCalendarDate } from '../../src/domain/calendarDate';
import type { Language } from '../../src/domain/language';
import { ACTS } from '../../src/domain/law/acts';
import { getFedlexLanguage } from '../../src/domain/law/getFedlexUrl';
import { runInSlices } from '../../src/domain/runInSlices';
import { ActStorage } from '../../src/law/ActStorage';
import { hashArticles } from '../../src/law/updateAct';
import type { FileSystem } from '../../src/ports/FileSystem';
import { readOfficialArticles } from './readOfficialArticles';

/** Stores the acts of actsDirectory as if a reader of readerLanguage had downloaded them today. */
export async function importActs(
  fileSystem: FileSystem,
  actsDirectory: string,
  readerLanguage: Language,
): Promise<void> {
  const actStorage = new ActStorage(fileSystem);
  for (const language of new Set(ACTS.map(act => getFedlexLanguage(act, readerLanguage)))) {
    const allArticles = readOfficialArticles(actsDirectory, language);
    for (const act of ACTS.filter(item => getFedlexLanguage(item, readerLanguage) === language)) {
      const articles = allArticles.filter(article => article.act === act.id);
      if (articles.length === 0) continue;
      const version = {
        actId: act.id,
        language,
        textLanguage: language,
        consolidationDate: toCalendarDate(Date.now()),
        nextConsolidationDate: null,
      };
      const hashesByArticle = await runInSlices(hashArticles(articles, nodeCryptography));
      await actStorage.saveAct({ version, articles, hashesByArticle });
    }
  }
  if ((await actStorage.listVersions()).length === 0) {
    throw new Error(`actsDirectory=${actsDirectory} has no act for language=${readerLanguage}`);
  }
}
