import { createAttemptLimiter } from '../../../src/services/secrets/createAttemptLimiter';
import { DAY_MS } from '../../../src/utils/units';
import { createTestApp } from '../../support/createTestApp';
import { advanceUntilSettled, flushPromises } from '../../support/time';

const acceptSecret = async () => true;
const rejectSecret = async () => false;

async function setUpLimiter() {
  const { phone, services } = await createTestApp();
  const database = await phone.databaseDriver.openDatabase('quillon.db');

  /** Returns the limiter of a new process. */
  async function loadLimiter(name: 'appLock' | 'vault' = 'vault') {
    const limiter = createAttemptLimiter({ ...services, database }, name);
    await limiter.loadStatus();
    return limiter;
  }
  const limiter = await loadLimiter();

  async function failAttempts(attemptCount: number) {
    for (let index = 0; index < attemptCount; index += 1) await limiter.runAttempt(rejectSecret);
  }
  return { phone, limiter, loadLimiter, failAttempts };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

it('stays open after four wrong attempts', async () => {
  const { limiter, failAttempts } = await setUpLimiter();

  await failAttempts(4);

  expect(limiter.getStatus()).toEqual({
    state: 'open',
    remainingMs: 0,
    failedAttempts: 4,
    remainingAttempts: 1,
  });
});

it('doubles the block after every five wrong attempts, up to 600 s', async () => {
  const { phone, limiter, failAttempts } = await setUpLimiter();
  const blockSeconds: number[] = [];

  while (blockSeconds.length < 7) {
    await failAttempts(5);
    blockSeconds.push(limiter.getStatus().remainingMs / 1000);
    phone.clock.advanceTime(limiter.getStatus().remainingMs);
  }

  expect(blockSeconds).toEqual([30, 60, 120, 240, 480, 600, 600]);
});

it('does not verify a secret during a block', async () => {
  const { limiter, failAttempts } = await setUpLimiter();
  const verify = jest.fn(acceptSecret);
  await failAttempts(5);

  expect(await limiter.runAttempt(verify)).toBe('blocked');
  expect(verify).not.toHaveBeenCalled();
});

it('leaves no stored block after a correct fifth attempt', async () => {
  const { limiter, loadLimiter, failAttempts } = await setUpLimiter();
  await failAttempts(4);

  await limiter.runAttempt(acceptSecret);

  expect((await loadLimiter()).getStatus()).toMatchObject({ state: 'open', failedAttempts: 0 });
});

it('counts an attempt whose process dies during verification', async () => {
  const { limiter, loadLimiter, failAttempts } = await setUpLimiter();
  await failAttempts(4);

  void limiter.runAttempt(() => new Promise(() => undefined));
  await flushPromises();

  expect((await loadLimiter()).getStatus()).toMatchObject({
    state: 'blocked',
    remainingMs: 30_000,
  });
});

it('starts the block again after a reboot', async () => {
  const { phone, loadLimiter, failAttempts } = await setUpLimiter();
  await failAttempts(5);
  phone.clock.advanceTime(20_000);

  phone.clock.restartUptime();

  expect((await loadLimiter()).getStatus().remainingMs).toBe(30_000);
});

it.each([DAY_MS, -DAY_MS])('ignores a wall clock change of %i ms', async offsetMs => {
  const { phone, limiter, failAttempts } = await setUpLimiter();
  await failAttempts(5);

  phone.clock.setWallClock(new Date(Date.now() + offsetMs));

  expect(limiter.getStatus().remainingMs).toBe(30_000);
});

it('refuses a fingerprint during a block', async () => {
  const { limiter, failAttempts } = await setUpLimiter();
  await failAttempts(5);

  expect(await limiter.acceptBiometricMatch()).toBe('blocked');
  expect(limiter.getStatus().remainingMs).toBe(30_000);
});

it('clears the failures after a fingerprint outside a block', async () => {
  const { limiter, failAttempts } = await setUpLimiter();
  await failAttempts(3);

  await limiter.acceptBiometricMatch();

  expect(limiter.getStatus().failedAttempts).toBe(0);
});

it('verifies only five of many simultaneous attempts', async () => {
  const { limiter } = await setUpLimiter();
  const verify = jest.fn(rejectSecret);

  await Promise.all(Array.from({ length: 20 }, () => limiter.runAttempt(verify)));

  expect(verify).toHaveBeenCalledTimes(5);
});

it('counts each name separately', async () => {
  const { loadLimiter, failAttempts } = await setUpLimiter();

  await failAttempts(5);

  expect((await loadLimiter('appLock')).getStatus().state).toBe('open');
});

describe('on a full disk', () => {
  it('verifies only after 30 s', async () => {
    const { phone, limiter } = await setUpLimiter();
    const verify = jest.fn(acceptSecret);
    phone.fileSystem.setDiskFull(true);

    const attempt = limiter.runAttempt(verify);
    await jest.advanceTimersByTimeAsync(29_999);
    expect(verify).not.toHaveBeenCalled();
    expect(limiter.getStatus()).toMatchObject({ state: 'delayed', remainingMs: 1 });

    await jest.advanceTimersByTimeAsync(1);
    expect(await attempt).toBe('accepted');
  });

  it('counts the attempt in memory', async () => {
    const { phone, limiter, failAttempts } = await setUpLimiter();
    await failAttempts(4);
    phone.fileSystem.setDiskFull(true);

    await advanceUntilSettled(limiter.runAttempt(rejectSecret));

    expect(limiter.getStatus().state).toBe('blocked');
  });
});
