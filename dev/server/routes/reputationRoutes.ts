import { json } from 'node:stream/consumers';
import { object, string } from 'yup';
import { ENDPOINTS } from '../../../src/api/endpoints';
import {
  createFakeReputationService,
  createFakeUrlReputationService,
} from '../../fakes/createFakeReputationServices';
import { getCloseSignal, sendJson, type Route } from '../http';

const hashRequestSchema = object({
  sha256: string()
    .matches(/^[0-9a-f]{64}$/)
    .required(),
});
const urlRequestSchema = object({ url: string().required() });

export function createReputationRoutes() {
  const hashes = createFakeReputationService();
  const urls = createFakeUrlReputationService();
  const routes: Route[] = [
    {
      method: 'POST',
      path: ENDPOINTS.hash,
      async handleRequest(request, response) {
        const { sha256 } = hashRequestSchema.validateSync(await json(request));
        sendJson(response, await hashes.lookUpHash(sha256, getCloseSignal(response)));
      },
    },
    {
      method: 'POST',
      path: ENDPOINTS.url,
      async handleRequest(request, response) {
        const { url } = urlRequestSchema.validateSync(await json(request));
        sendJson(response, await urls.lookUpUrl(url, getCloseSignal(response)));
      },
    },
  ];
  return { routes, hashes, urls };
}
