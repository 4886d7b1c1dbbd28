import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { InferenceError } from '../../src/inference/InferenceError';
import type { GenerationRequest, LanguageModel } from '../../src/inference/LanguageModel';
import { createGgufLoader, createNodeLanguageModel } from '../node/createNodeLanguageModel';
import type { InferenceCall, InferenceEvent } from './inferenceProtocol';

/** Serves InferenceCalls with the app's inference module and the GGUF file at modelPath. */
export function createInferenceHandler(modelPath: string): RequestListener {
  const languageModel = createNodeLanguageModel(createGgufLoader(modelPath));
  return (request, response) => void serveCall(languageModel, request, response);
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
