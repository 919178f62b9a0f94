import { fireEvent, screen } from '@testing-library/react-native';
import type { TestAppOptions } from './createTestApp';
import { mountApp, pressButton, runInApp } from './renderApp';
import { testCrypto } from './testCrypto';
import { createVaultTestApp, hidePhoto, PASSWORD } from './vault';

let startedCount = 0;
let finishedCount = 0;

for (const name of ['deriveBits', 'encrypt', 'decrypt'] as const) {
  const method = testCrypto.subtle[name] as (...values: unknown[]) => Promise<ArrayBuffer>;
  testCrypto.subtle[name] = (...values: unknown[]) => {
    startedCount += 1;
    return method(...values).finally(() => (finishedCount += 1));
  };
}

/** WebCrypto runs on real threads, so `findBy*`, which counts fake time, can time out too early. */
async function waitForCrypto() {
  let previousFinishedCount: number;
  do {
    previousFinishedCount = finishedCount;
    await runInApp();
  } while (startedCount > previousFinishedCount);
}

export const waitForText = (text: string | RegExp) =>
  waitForCrypto().then(() => screen.getByText(text));

export const waitForLabel = (label: string) =>
  waitForCrypto().then(() => screen.getByLabelText(label));

export async function typeText(label: string, text: string) {
  const field = await waitForLabel(label);
  await runInApp(() => fireEvent.changeText(field, text));
}

export async function submitPassword(password = PASSWORD) {
  await typeText('Vault password', password);
  await pressButton('Unlock');
}

/** Shows the password prompt of a vault that holds `photoNames`, the last one first. */
export async function renderLockedVault(photoNames: string[] = [], options?: TestAppOptions) {
  const app = await createVaultTestApp(options);
  for (const name of photoNames) await hidePhoto(app.phone, name);
  app.vault.lockVault();
  await mountApp(app);
  await pressButton(/^Vault/);
  return app;
}

export async function renderUnlockedVault(photoNames: string[] = [], options?: TestAppOptions) {
  const app = await renderLockedVault(photoNames, options);
  await submitPassword();
  await waitForCrypto();
  return app;
}
