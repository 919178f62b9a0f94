import { createTestApp } from '../../support/createTestApp';
import { advanceToDeadline, downloadEicar } from '../../support/realtimeFixtures';
import { flushPromises } from '../../support/time';

beforeEach(() => jest.useFakeTimers());

const createOptedInApp = () => createTestApp({ settings: { diagnosticsOptIn: true } });

it('logs nothing by default', async () => {
  const { services } = await createTestApp();

  services.diagnostics.recordEvent('test.event');

  expect(await services.diagnosticLog.listEntries()).toEqual([]);
});

it.each([
  [new TypeError('https://bank.example/?pin=1234'), 'TypeError'],
  [Object.assign(new Error('/storage/emulated/0/diary.txt'), { code: 'EACCES' }), 'Error EACCES'],
  [Object.assign(new Error(), { name: 'bank.example', code: 'Home Wi-Fi' }), ''],
  ['/storage/emulated/0/diary.txt', 'string'],
])('logs only the class and code of error %#', async (error, expectedDetail) => {
  const { services } = await createOptedInApp();

  services.diagnostics.recordError('test.failed', error);
  await flushPromises();

  const [newestEntry] = await services.diagnosticLog.listEntries();
  expect(newestEntry).toMatchObject({ event: 'test.failed', detail: expectedDetail });
});

it('keeps the newest 500 entries', async () => {
  const { services } = await createOptedInApp();

  for (let index = 0; index < 520; index += 1)
    services.diagnostics.recordEvent('test.event', { index });
  await flushPromises();

  const entries = await services.diagnosticLog.listEntries();
  expect(entries).toHaveLength(500);
  expect(entries.at(-1)?.detail).toBe('index=20');
});

it('erases the log when it is turned off', async () => {
  const { services } = await createOptedInApp();
  services.diagnostics.recordEvent('test.event');

  await services.settings.updateSettings({ diagnosticsOptIn: false });
  await flushPromises();

  expect(await services.diagnosticLog.listEntries()).toEqual([]);
});

it('shares a check without the name or path of its file', async () => {
  const { phone, services } = await createOptedInApp();
  downloadEicar(phone);
  await advanceToDeadline();

  await services.diagnosticLog.shareLog();

  const [sharedText] = phone.shareSheet.getSharedTexts();
  expect(sharedText).toContain('realtime.checked itemsChecked=1');
  expect(sharedText).not.toMatch(/eicar|\//i);
});
