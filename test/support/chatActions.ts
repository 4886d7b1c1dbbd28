import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './renderApp';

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
