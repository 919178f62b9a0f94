import { existsSync } from 'node:fs';
import path from 'node:path';
import { object, string } from 'yup';
import type { FeedCredit } from '../../../src/types/definitions';
import { MalformedFeedError } from './feed';
import { readFeedFile } from './feedFiles';
import { parseJson } from './parseJson';

type FeedOrigin = Omit<FeedCredit, 'licenseText'>;

/** By the name of the feed's directory. */
const PUBLIC_FEEDS: Record<string, FeedOrigin> = {
  amnesty: {
    name: 'Amnesty Tech investigations',
    publisher: 'Amnesty International',
    license: 'CC BY 2.0',
    url: 'https://github.com/AmnestyTech/investigations',
  },
  eset: {
    name: 'ESET malware indicators',
    publisher: 'ESET',
    license: 'BSD-2-Clause',
    url: 'https://github.com/eset/malware-ioc',
  },
  mvt: {
    name: 'MVT indicators',
    publisher: 'Mobile Verification Toolkit',
    license: 'MIT',
    url: 'https://github.com/mvt-project/mvt-indicators',
  },
  phishing: {
    name: 'Phishing.Database',
    publisher: 'Phishing-Database',
    license: 'MIT',
    url: 'https://github.com/Phishing-Database/Phishing.Database',
  },
  stalkerware: {
    name: 'Stalkerware indicators',
    publisher: 'Echap',
    license: 'CC BY 4.0',
    url: 'https://github.com/AssoEchap/stalkerware-indicators',
  },
};

const optionalText = string().nullable().default(null);
const originSchema = object({
  name: string().required(),
  publisher: optionalText,
  license: optionalText,
  url: optionalText,
});

function readOrigin(creditPath: string): FeedOrigin {
  const file = readFeedFile(creditPath);
  const json = parseJson(file);
  try {
    return originSchema.validateSync(json, { stripUnknown: true });
  } catch (error) {
    throw new MalformedFeedError(file, 1, (error as Error).message);
  }
}

/** Credits a feed file by the `credit.json` beside it, by its directory's name, or by its own name. */
export function readFeedCredit(feedPath: string): FeedCredit {
  const directory = path.dirname(feedPath);
  const creditPath = path.join(directory, 'credit.json');
  const licensePath = ['LICENSE', 'LICENSE.md', 'LICENSE.txt']
    .map(name => path.join(directory, name))
    .find(existsSync);
  const origin = existsSync(creditPath)
    ? readOrigin(creditPath)
    : PUBLIC_FEEDS[path.basename(directory)];
  return {
    ...(origin ?? { name: path.basename(feedPath), publisher: null, license: null, url: null }),
    licenseText: licensePath ? readFeedFile(licensePath).text.trim() : null,
  };
}
