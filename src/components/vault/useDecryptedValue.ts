import { useEffect, useEffectEvent, useState } from 'react';
import type { VaultItem } from '../../types/vault';

interface DecryptedValue {
  /** Undefined while it loads, and after a failure. */
  value?: string;
  hasFailed?: boolean;
}

/** Keeps the plaintext in component state, which ends when the vault locks. A store would outlive it. */
export function useDecryptedValue(
  decryptValue: (item: VaultItem) => Promise<string>,
  item: VaultItem,
): DecryptedValue {
  const [result, setResult] = useState<DecryptedValue & { id: string }>();
  const loadValue = useEffectEvent(() => decryptValue(item));
  const { id } = item;

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setResult({ id, value }),
      () => isCurrent && setResult({ id, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [id]);

  return result?.id === id ? result : {};
}
