export type SecretName = 'appLock' | 'vault';

/** `unreadable` means that an entry may exist, so it never counts as "no secret". */
export type StoredSecret =
  { state: 'present'; value: string } | { state: 'missing' } | { state: 'unreadable' };

/** Small values, encrypted with an Android Keystore key. */
export interface SecretStore {
  readSecret(name: SecretName): Promise<StoredSecret>;
  /** Replaces the entry atomically, even an unreadable one. `value` must not be empty. */
  writeSecret(name: SecretName, value: string): Promise<void>;
  deleteSecret(name: SecretName): Promise<void>;
}

export interface AttemptStatus {
  /** `delayed`: the current attempt could not be stored, and is verified after `remainingMs`. */
  state: 'open' | 'blocked' | 'delayed';
  /** 0 while `state` is `open`. */
  remainingMs: number;
  /** Wrong attempts since the last correct one. */
  failedAttempts: number;
  /** Wrong attempts until the next block. */
  remainingAttempts: number;
}

/** `blocked` means that the secret was not verified. */
export type AttemptOutcome = 'accepted' | 'rejected' | 'blocked';
