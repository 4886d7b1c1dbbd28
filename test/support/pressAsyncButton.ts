import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button whose handler updates state in later microtasks, and flushes those updates. */
export async function pressAsyncButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}
