import type { Classification } from '../../types/threats';

/** The length of the EICAR test string. It is identified by hash, so no copy of it ships in the app. */
export const EICAR_SIZE_BYTES = 68;

export const EICAR_SHA256 = '275a021bbfb6489e54d471899f7db9d1663fc695ec2fe2a2c4538aabf651fd0f';

export const EICAR_CLASSIFICATION: Classification = {
  detectionName: 'EICAR-Test-File',
  severity: 'high',
  category: 'test',
};
