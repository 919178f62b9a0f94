/** Writes the list that the Licences screen shows. Run it after a change of dependencies. */
import { writeFileSync } from 'node:fs';
import { readPackageLicenses } from './readPackageLicenses';

const OUTPUT_PATH = 'src/screens/settings/packageLicenses.json';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(readPackageLicenses(), null, 2)}\n`);
