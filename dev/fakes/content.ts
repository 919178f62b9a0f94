import { sha256 } from '@noble/hashes/sha2';
import type { Bytes } from '../../src/types/crypto';
import { convertBytesToText, convertTextToBytes } from '../../src/utils/encoding';

export type Content = string | Bytes;

export function convertContentToBytes(content: Content): Bytes {
  return typeof content === 'string' ? convertTextToBytes(content, 'utf8') : content;
}

export function computeSha256(content: Content): string {
  return convertBytesToText(sha256(convertContentToBytes(content)), 'hex');
}

/** Assembled at run time, so that no antivirus quarantines a clone of this repository. */
export function buildEicarText(): string {
  const words = ['EICAR', 'STANDARD', 'ANTIVIRUS', 'TEST', 'FILE'];
  return ['X5O!P%@AP[4\\PZX54', '(P^)7CC)7}$', words.join('-'), '!$H+H*'].join('');
}
