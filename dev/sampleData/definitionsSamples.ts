import type { DefinitionsContent, Indicator } from '../../scripts/definitions/definitionsContent';
import type { FeedCredit } from '../../src/types/definitions';
import type { Classification } from '../../src/types/threats';
import { computeSha256 } from '../fakes/content';

/** Harmless content whose hash the sample definitions list. */
export const LISTED_FILE_CONTENT = 'Harmless sample that stands for Trojan.Dropper';

/** Harmless content whose hash only a published sample update lists. */
export const NEWLY_LISTED_FILE_CONTENT = 'Harmless sample that stands for a new Trojan.Dropper';

const PHISHING: Classification = {
  detectionName: 'Phishing.Site',
  severity: 'high',
  category: 'phishing',
};
const DROPPER: Classification = {
  detectionName: 'Trojan.Dropper',
  severity: 'high',
  category: 'malware',
};
const STALKERWARE: Classification = {
  detectionName: 'Stalkerware.Generic',
  severity: 'high',
  category: 'stalkerware',
};
const MONITORING: Classification = {
  detectionName: 'Monitoring.FamilyLocator',
  severity: 'low',
  category: 'monitoring',
};

export const SAMPLE_INDICATORS: Indicator[] = [
  { kind: 'host', value: 'harbor-bank.login.example', ...PHISHING },
  { kind: 'host', value: 'free-prizes.example', ...PHISHING },
  { kind: 'host', value: '203.0.113.66', ...DROPPER },
  { kind: 'sha256', value: computeSha256(LISTED_FILE_CONTENT), ...DROPPER },
  { kind: 'package', value: 'com.example.synchelper', ...STALKERWARE },
  { kind: 'signer', value: '5a'.repeat(20), ...STALKERWARE },
  { kind: 'package', value: 'com.example.familylocator', ...MONITORING },
];

/** What a published sample update lists. */
export const UPDATED_INDICATORS: Indicator[] = [
  ...SAMPLE_INDICATORS,
  { kind: 'host', value: 'parcel-fees.example', ...PHISHING },
  { kind: 'sha256', value: computeSha256(NEWLY_LISTED_FILE_CONTENT), ...DROPPER },
];

const SAMPLE_FEEDS: FeedCredit[] = [
  {
    name: 'Sample app indicators',
    publisher: 'Example Research Lab',
    license: 'CC BY 4.0',
    url: 'https://research.example/indicators',
    licenseText: null,
  },
  {
    name: 'Sample phishing list',
    publisher: 'Example Web Watch',
    license: 'CC0 1.0',
    url: 'https://webwatch.example/phishing',
    licenseText: 'The names in this list are invented. Anyone may use them for any purpose.',
  },
];

/** The definitions of dev builds, the preview and tests. */
export function createSampleContent(
  builtAt: Date,
  indicators = SAMPLE_INDICATORS,
): DefinitionsContent {
  return { indicators, builtAt, feeds: SAMPLE_FEEDS, isSample: true };
}
