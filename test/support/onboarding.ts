import { pressButton } from './renderApp';

/** Goes from the first screen of a fresh install to the password step. */
export async function openPasswordStep(): Promise<void> {
  await pressButton('Continue');
  await pressButton('I understand');
  await pressButton('Continue');
}

export async function completeOnboarding(): Promise<void> {
  await openPasswordStep();
  await pressButton('Continue without a password');
}
