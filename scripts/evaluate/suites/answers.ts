import { fork } from 'node:child_process';
import { once } from 'node:events';
import { z } from 'zod';
import { LANGUAGES } from '../../../src/domain/language';
import type { Prediction } from '../answerWorker';
import { formatShare, readJsonLines, type Suite } from '../Suite';

const WORKER_PATH = 'scripts/evaluate/answerWorker.ts';

const labelSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  expectedArticles: z.array(z.string()),
});

type Result = z.infer<typeof labelSchema> & { prediction: Prediction };

const DEFECT_CHECKS: Record<string, (result: Result) => boolean> = {
  'unverified citations': ({ prediction }) => prediction.unverifiedCitations.length > 0,
  'unsupported figures': ({ prediction }) => prediction.unsupportedFigures.length > 0,
  'wrong language': ({ prediction, language }) => prediction.language !== language,
  'cut off or looping': ({ prediction }) => prediction.finishReason !== 'completed',
};

/** llama.node writes its native log to stdout, so it runs in a process whose stdout is our stderr. */
async function predictAnswers(filePath: string): Promise<Prediction[]> {
  const modelPath = process.env.MODEL_PATH;
  if (!modelPath) throw new Error('Set MODEL_PATH to the GGUF file to evaluate');
  const worker = fork(WORKER_PATH, [modelPath, filePath], {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', process.stderr, process.stderr, 'ipc'],
  });
  const predictions: Prediction[] = [];
  worker.on('message', (prediction: Prediction) => predictions.push(prediction));
  const [exitCode] = await once(worker, 'close');
  if (exitCode !== 0) throw new Error(`${WORKER_PATH} failed with exitCode=${exitCode}`);
  return predictions;
}

function citesExpectedArticle({ prediction, expectedArticles }: Result): boolean {
  return prediction.citations.some(articleId => expectedArticles.includes(articleId));
}

export const suite: Suite = {
  predictCases: ({ filePath }) => predictAnswers(filePath),

  async scoreCases({ filePath }) {
    const labels = z.array(labelSchema).parse(readJsonLines(filePath));
    const predictions = await predictAnswers(filePath);
    const results = labels.map((label, index): Result => {
      const prediction = predictions[index];
      if (!prediction) throw new Error(`No prediction exists for id=${label.id}`);
      return { ...label, prediction };
    });
    const answerable = results.filter(result => result.expectedArticles.length > 0);
    const misses = answerable.filter(result => !citesExpectedArticle(result));
    const failures = misses.map(
      ({ id, expectedArticles }) => `${id}: cites none of ${expectedArticles.join(', ')}`,
    );
    const metrics: Record<string, string> = {
      'cites an expected article': formatShare(
        answerable.length - misses.length,
        answerable.length,
      ),
    };
    for (const [name, hasDefect] of Object.entries(DEFECT_CHECKS)) {
      const defectiveResults = results.filter(hasDefect);
      metrics[name] = formatShare(defectiveResults.length, results.length);
      failures.push(...defectiveResults.map(({ id }) => `${id}: ${name}`));
    }
    return { metrics, failures };
  },
};
