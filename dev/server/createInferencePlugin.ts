import type { RequestListener } from 'node:http';
import { resolve } from 'node:path';
import type { Plugin, ViteDevServer } from 'vite';
import { INFERENCE_PATH } from './inferenceProtocol';

/** Runs the GGUF file at MODEL_PATH for the browser preview. */
export function createInferencePlugin(): Plugin {
  return {
    name: 'inference',
    async configureServer(server) {
      const modelPath = process.env.MODEL_PATH;
      const handleCall = modelPath ? await loadHandler(server, modelPath) : null;
      server.middlewares.use(INFERENCE_PATH, (request, response) => {
        if (handleCall && request.method === 'POST') handleCall(request, response);
        else response.end(JSON.stringify({ hasModel: handleCall !== null }));
      });
    },
  };
}

/** A static import would make the inference module part of Vite's configuration bundle. */
async function loadHandler(server: ViteDevServer, modelPath: string): Promise<RequestListener> {
  const module = await server.ssrLoadModule(resolve('dev/server/createInferenceHandler.ts'));
  return module.createInferenceHandler(modelPath);
}
