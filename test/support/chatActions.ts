import { screen } from '@testing-library/react-native';
import type { Services } from '../../src/services/Services';
import type { TestPorts } from './createTestPorts';
import { fillField, pressButton, renderApp } from './renderApp';
import { enableResearch, startResearchServer } from './research';

/** Opens a new conversation with research on and the fake sources on a loopback port. */
export async function openResearchChat(
  ports: TestPorts,
  prepareServices?: (services: Services) => Promise<void>,
): Promise<Services> {
  await startResearchServer(ports);
  const services = await renderApp(ports, async openedServices => {
    await enableResearch(openedServices);
    await prepareServices?.(openedServices);
  });
  await pressButton('Ask a question');
  return services;
}

/** Returns the last message of the latest prompt: its sources, question and notes. */
export function getLastPrompt({ languageModel }: TestPorts): string {
  return languageModel.requests.at(-1)?.messages.at(-1)?.content ?? '';
}

/** Types question into the open thread and sends it. */
export async function sendQuestion(question: string): Promise<void> {
  await fillField('Your question', question);
  await pressButton('Send');
}

/** Sends question and waits until its answer is finished and stored. */
export async function askQuestion(question: string): Promise<void> {
  await sendQuestion(question);
  await waitForAnswer();
}

export async function waitForAnswer(): Promise<void> {
  await screen.findByRole('button', { name: 'Try again' }, { timeout: 50_000 });
}
