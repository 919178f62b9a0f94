import { pbkdf2Sync, webcrypto } from 'node:crypto';
import { hashSecret, verifySecret } from '../../../src/services/secrets/secretHashing';
import type { WebCrypto } from '../../../src/types/crypto';

const crypto = webcrypto as WebCrypto;

it('hashes with 100,000 iterations of PBKDF2-SHA-256', async () => {
  const { secretHash, salt } = await hashSecret(crypto, '4821');

  const expectedHash = pbkdf2Sync('4821', Buffer.from(salt, 'base64'), 100_000, 32, 'sha256');
  expect(secretHash).toBe(expectedHash.toString('base64'));
});

it('gives the same secret a different hash each time', async () => {
  const [first, second] = [await hashSecret(crypto, '4821'), await hashSecret(crypto, '4821')];

  expect(first.secretHash).not.toBe(second.secretHash);
});

it.each([
  ['4821', true],
  ['4822', false],
  ['48210', false],
])('verifies %s against the hash of 4821 as %s', async (secret, expectedResult) => {
  expect(await verifySecret(crypto, secret, await hashSecret(crypto, '4821'))).toBe(expectedResult);
});

it('rejects every secret if the stored hash is empty', async () => {
  const { salt } = await hashSecret(crypto, '4821');

  expect(await verifySecret(crypto, '4821', { secretHash: '', salt })).toBe(false);
});
