import type { Plugin } from 'vite';
import { FakeModelHost } from './FakeModelHost';
import { MODEL_CONFIG_URL_PATH, MODEL_FILE_URL_PATH } from './modelHostPaths';

const MODEL_BYTE_COUNT = 4e6;
/** Stretches the download's 100 requests, so that progress, pause and cancel can be tried. */
const RESPONSE_DELAY_MS = 50;

/** Serves a generated file in place of the model, and its ModelConfig, from the preview's server. */
export function createModelHostPlugin(): Plugin {
  return {
    name: 'model-host',
    configureServer({ middlewares }) {
      const host = new FakeModelHost(MODEL_BYTE_COUNT);
      const modelConfig = host.createModelConfig(MODEL_FILE_URL_PATH);
      middlewares.use(MODEL_CONFIG_URL_PATH, (_request, response) => {
        response.setHeader('Content-Type', 'application/json').end(JSON.stringify(modelConfig));
      });
      middlewares.use(MODEL_FILE_URL_PATH, (request, response) => {
        setTimeout(() => host.handleRequest(request, response), RESPONSE_DELAY_MS);
      });
    },
  };
}
