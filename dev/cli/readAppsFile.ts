import { readFileSync } from 'node:fs';
import { array, object, string } from 'yup';
import type { AppRecord } from '../node/installAppRecords';

/** Accepts any letter case, and the colons that keytool prints. */
function createDigestSchema(digitCount: number) {
  return string()
    .transform((value: string | null) => value?.replace(/[\s:]/g, '').toLowerCase() || undefined)
    .matches(
      new RegExp(`^[0-9a-f]{${digitCount}}$`),
      ({ path, originalValue }) => `${path} must be ${digitCount} hex digits, got ${originalValue}`,
    );
}

const appsSchema = array(
  object({
    packageName: string().trim().ensure(),
    sha256: createDigestSchema(64).required(),
    signerSha1: createDigestSchema(40),
  }),
)
  .typeError('the file must hold an array of {packageName, sha256, signerSha1}')
  .required();

export function readAppsFile(filePath: string): AppRecord[] {
  try {
    return appsSchema.validateSync(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}
