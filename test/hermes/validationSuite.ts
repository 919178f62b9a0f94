import type { AxiosInstance } from 'axios';
import { createReputationClients } from '../../src/api/createReputationClients';
import { isValidSecret } from '../../src/services/appLock/secretRules';
import { findPasswordError } from '../../src/services/vault/passwordRules';
import { createTestCases } from './testCase';

/** Returns the verdict that the client reads from the reply `data`, or the name of its error. */
function readVerdict(data: unknown): Promise<string> {
  const httpClient = { post: async () => ({ data }) } as unknown as AxiosInstance;
  return createReputationClients(httpClient)
    .urlReputationService.lookUpUrl('https://news.example/', {} as AbortSignal)
    .then(
      reply => reply.verdict,
      (error: Error) => error.name,
    );
}

export const VALIDATION_CASES = [
  ...createTestCases('isValidSecret', isValidSecret, [
    [{ secretType: 'pin', value: '0042' }, true],
    [{ secretType: 'pin', value: '123' }, false],
    [{ secretType: 'pin', value: '123456789' }, false],
    [{ secretType: 'pin', value: '12a4' }, false],
    [{ secretType: 'pattern', value: '1236' }, true],
    [{ secretType: 'pattern', value: '1232' }, false],
  ]),
  ...createTestCases(
    'findPasswordError',
    (passwords: [string, string]) => findPasswordError(...passwords),
    [
      [['🔑🔑🔑', '🔑🔑🔑'], 'tooShort'],
      [['caf\u00e9 42', 'cafe\u0301 42'], null],
      [['secret 1', 'secret 2'], 'mismatch'],
    ],
  ),
  ...createTestCases('lookUpUrl', readVerdict, [
    [{ url: 'https://news.example/', verdict: 'malicious' }, 'malicious'],
    [{ url: 'https://news.example/', verdict: 'safe' }, 'ValidationError'],
    ['<html>Sign in to Wi-Fi</html>', 'ValidationError'],
  ]),
];
