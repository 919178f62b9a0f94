import { getPublicSuffix } from 'tldts';

const RESTRICTED_SUFFIX = /^((bank|edu|gov|mil)|(ac|bank|edu|go|gob|gouv|gov|mil|sch)\.[a-z]{2})$/;
// These look restricted, but anyone can register under them.
const OPEN_SUFFIXES = ['ac.cn', 'edu.pl', 'go.it'];

/** True if only a government body, a school or a bank can register the domain of `host`. */
export function isInstitutionHost(host: string): boolean {
  const suffix = getPublicSuffix(host, { extractHostname: false }) ?? '';
  return RESTRICTED_SUFFIX.test(suffix) && !OPEN_SUFFIXES.includes(suffix);
}
