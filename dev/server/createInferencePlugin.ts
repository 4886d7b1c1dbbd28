import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import { InferenceError } from '../../src/inference/InferenceError';
import type { GenerationRequest, LanguageModel } from '../../src/inference/LanguageModel';
import { createGgufLoader, createNodeLanguageModel } from '../node/createNodeLanguageModel';
import { INFERENCE_PATH, type InferenceCall, type InferenceEvent } from './inferenceProtocol';

/** Runs the GGUF file at MODEL_PATH for the browser preview. */
export function createInferencePlugin(): Plugin {
  return {
    name: 'inference',
    configureServer(server) {
      const modelPath = process.env.MODEL_PATH;
      const languageModel = modelPath ? createNodeLanguageModel(createGgufLoader(modelPath)) : null;
      server.middlewares.use(INFERENCE_PATH, (request, response) => {
        if (languageModel && request.method === 'POST') {
          void serveCall(languageModel, request, response);
        } else {
          response.end(JSON.stringify({ hasModel: languageModel !== null }));
        }
      });
    },
  };
}

async function serveCall(
  languageModel: LanguageModel,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const sendEvent = (event: InferenceEvent) => response.write(`${JSON.stringify(event)}\n`);
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  response.setHeader('Content-Type', 'application/x-ndjson');
  try {
    const result = await runCall(languageModel, (await json(request)) as InferenceCall, {
      signal: controller.signal,
      onText: text => sendEvent({ type: 'text', text }),
    });
    sendEvent({ type: 'result', result });
  } catch (error) {
    const code = error instanceof InferenceError ? error.code : null;
    sendEvent({ type: 'error', code, message: String(error) });
  }
  response.end();
}

function runCall(
  languageModel: LanguageModel,
  call: InferenceCall,
  { signal, onText }: Pick<GenerationRequest, 'signal' | 'onText'>,
): Promise<unknown> {
  switch (call.method) {
    case 'generateText':
      return languageModel.generateText({ ...call.request, signal, onText });
    case 'prefillPrompt':
      return languageModel.prefillPrompt({ ...call.request, signal });
    case 'countTokens':
      return languageModel.countTokens(call.text);
    default:
      return languageModel[call.method]();
  }
}
