import { writeFileAtomically } from '../database/writeFileAtomically';
import { type ActVersion, actVersionSchema } from '../domain/law/ActVersion';
import { ARTICLE_INDEX_VERSION, buildArticleIndex } from '../domain/retrieval/buildArticleIndex';
import type { ActText, IndexedAct } from '../domain/retrieval/IndexedAct';
import type { SearchIndex } from '../domain/retrieval/searchIndex';
import { runInSlices } from '../domain/runInSlices';
import type { FileSystem } from '../ports/FileSystem';

// A file has three JSON lines: the version, the text and the index. One rename replaces them all,
// and the version can be read without the rest.
type TextLine = Omit<ActText, 'version'>;
type IndexLine = { indexVersion: number; index: SearchIndex };

const MAX_VERSION_BYTE_COUNT = 512;

/** Indexes text and stores it at path. */
export async function writeActFile(
  fileSystem: FileSystem,
  path: string,
  text: ActText,
): Promise<void> {
  await writeFileAtomically(fileSystem, path, await runInSlices(serializeAct(text)));
}

/** Returns null if the file is damaged. */
export async function readActVersion(
  fileSystem: FileSystem,
  path: string,
): Promise<ActVersion | null> {
  try {
    const bytes = await fileSystem.readRange(path, 0, MAX_VERSION_BYTE_COUNT);
    const [versionLine = ''] = new TextDecoder().decode(bytes).split('\n');
    return actVersionSchema.parse(JSON.parse(versionLine));
  } catch {
    return null;
  }
}

/** Returns null if the file is damaged or has been removed. */
export async function readActFile(
  fileSystem: FileSystem,
  path: string,
): Promise<IndexedAct | null> {
  try {
    return await runInSlices(deserializeAct(await fileSystem.readText(path)));
  } catch {
    return null;
  }
}

function* serializeAct({ version, articles, hashesByArticle }: ActText): Generator<void, string> {
  const index = yield* buildArticleIndex(articles, version.textLanguage);
  const textLine = JSON.stringify({ articles, hashesByArticle } satisfies TextLine);
  yield;
  const indexLine = JSON.stringify({
    indexVersion: ARTICLE_INDEX_VERSION,
    index,
  } satisfies IndexLine);
  yield;
  return [JSON.stringify(version), textLine, indexLine].join('\n');
}

function* deserializeAct(content: string): Generator<void, IndexedAct> {
  const [versionLine = '', textLine = '', indexLine = ''] = content.split('\n');
  const version = actVersionSchema.parse(JSON.parse(versionLine));
  const text = JSON.parse(textLine) as TextLine;
  yield;
  const stored = JSON.parse(indexLine) as IndexLine;
  yield;
  const index =
    stored.indexVersion === ARTICLE_INDEX_VERSION
      ? stored.index
      : yield* buildArticleIndex(text.articles, version.textLanguage);
  return { ...text, version, index };
}
