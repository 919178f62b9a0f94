import type { AxiosInstance } from 'axios';
import { object, string } from 'yup';
import { SEVERITIES } from '../types/common';
import { VERDICTS, type ReputationService, type UrlReputationService } from '../types/reputation';
import { ENDPOINTS } from './endpoints';

const verdictSchema = string().oneOf(VERDICTS).required();

const hashReplySchema = object({
  sha256: string().required(),
  verdict: verdictSchema,
  name: string().nullable(),
  severity: string().nullable(),
})
  .required()
  .strict();

const urlReplySchema = object({ url: string().required(), verdict: verdictSchema })
  .required()
  .strict();

export function createReputationClients(httpClient: AxiosInstance) {
  const reputationService: ReputationService = {
    async lookUpHash(sha256, signal) {
      const response = await httpClient.post<unknown>(ENDPOINTS.hash, { sha256 }, { signal });
      const reply = hashReplySchema.validateSync(response.data);
      if (reply.sha256.toLowerCase() !== sha256) {
        throw new Error(`reply.sha256 must be ${sha256}, got ${reply.sha256}`);
      }
      // The contract leaves name and severity open for a file that is no threat.
      const severity = SEVERITIES.find(candidate => candidate === reply.severity) ?? null;
      return { sha256, verdict: reply.verdict, name: reply.name || null, severity };
    },
  };

  const urlReputationService: UrlReputationService = {
    async lookUpUrl(url, signal) {
      const response = await httpClient.post<unknown>(ENDPOINTS.url, { url }, { signal });
      return { url, verdict: urlReplySchema.validateSync(response.data).verdict };
    },
  };

  return { reputationService, urlReputationService };
}
