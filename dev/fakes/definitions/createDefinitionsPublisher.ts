import { signManifest } from '../../../scripts/definitions/signManifest';
import { convertTextToBytes } from '../../../src/utils/encoding';
import { createPhoneState } from '../createPhoneState';
import type { DefinitionsImage } from './buildDefinitionsImage';

export const UPDATE_FAULTS = ['none', 'badSignature', 'wrongHash', 'truncatedFile'] as const;

export type UpdateFault = (typeof UPDATE_FAULTS)[number];

const ED25519_PKCS8_PREFIX = '302e020100300506032b657004220420';

const createPrivateKey = (seedByte: string) =>
  convertTextToBytes(ED25519_PKCS8_PREFIX + seedByte.repeat(32), 'hex');

const DEV_PRIVATE_KEY = createPrivateKey('01');
const UNTRUSTED_PRIVATE_KEY = createPrivateKey('02');

export const DEV_PUBLIC_KEY = 'iojj3XQJ8ZX9UtstPLpdcspnCb8dlBIb83SIAbQPb1w=';

/** The two static files on the owner's host. Both the fake client and dev/server serve them. */
export function createDefinitionsPublisher(phoneState = createPhoneState()) {
  const state = phoneState.defineSection<{ image: DefinitionsImage | null; fault: UpdateFault }>(
    'publishedDefinitions',
    { image: null, fault: 'none' },
  );

  return {
    publishImage: (image: DefinitionsImage | null) => void (state.image = image),
    getPublishedRelease: () => state.image?.release,
    getFault: () => state.fault,
    setFault: (fault: UpdateFault) => void (state.fault = fault),

    async readManifest() {
      const privateKey = state.fault === 'badSignature' ? UNTRUSTED_PRIVATE_KEY : DEV_PRIVATE_KEY;
      return state.image && signManifest(state.image.release, privateKey);
    },

    readFile() {
      if (!state.image) throw new Error('no definitions file is published');
      const { bytes } = state.image;
      if (state.fault === 'truncatedFile') return bytes.slice(0, bytes.length / 2);
      return state.fault === 'wrongHash' ? bytes.slice().reverse() : bytes;
    },
  };
}
