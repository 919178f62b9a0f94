import { screen } from '@testing-library/react-native';
import { pressButton, runInApp } from './renderApp';

/** Types `pin`, confirms it, and waits until the PIN pad accepts input again or is gone. */
export async function enterPin(pin: string) {
  for (const digit of pin) await pressButton(digit);
  await pressButton('Confirm');
  await waitUntilVerified('0');
}

/** Activates each dot of `pattern` as TalkBack does, and confirms it. */
export async function tapPattern(pattern: string) {
  for (const dot of pattern) {
    const index = Number(dot) - 1;
    await pressButton(`Row ${Math.floor(index / 3) + 1}, column ${(index % 3) + 1}`);
  }
  await pressButton('Confirm');
  await waitUntilVerified('Row 1, column 1');
}

/** PBKDF2 runs on a real thread, so this lets no fake time pass. */
export async function waitUntilVerified(keyName: string) {
  while (screen.queryByRole('button', { name: keyName, disabled: true })) await runInApp();
  await runInApp();
}
