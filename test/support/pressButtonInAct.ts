import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a button whose handler updates state after an `await`, which needs an async act(). */
export async function pressButtonInAct(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}
