import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretName, SecretStore } from '../../types/secrets';

const getServiceName = (name: SecretName) => `com.quillon.security.${name}`;

export function createSecretStore(): SecretStore {
  return {
    async readSecret(name) {
      try {
        const entry = await getGenericPassword({ service: getServiceName(name) });
        return entry ? { state: 'present', value: entry.password } : { state: 'missing' };
      } catch {
        return { state: 'unreadable' };
      }
    },

    async writeSecret(name, value) {
      await setGenericPassword(name, value, {
        service: getServiceName(name),
        // The default storage type is unspecified, and can require a biometric prompt.
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async deleteSecret(name) {
      await resetGenericPassword({ service: getServiceName(name) });
    },
  };
}
