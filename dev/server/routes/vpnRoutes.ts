import { json } from 'node:stream/consumers';
import { object, string } from 'yup';
import { ENDPOINTS } from '../../../src/api/endpoints';
import { wireGuardKeySchema } from '../../../src/api/vpn/vpnSchemas';
import { getFileName } from '../../../src/utils/paths';
import { createFakeVpnApi } from '../../fakes/vpn/createFakeVpnApi';
import { getCloseSignal, sendJson, type Route } from '../http';

const leaseRequestSchema = object({ region: string().required(), publicKey: wireGuardKeySchema });

export function createVpnRoutes() {
  const api = createFakeVpnApi();
  const routes: Route[] = [
    {
      method: 'GET',
      path: ENDPOINTS.vpnRegions,
      async handleRequest(_request, response) {
        sendJson(response, { regions: await api.listRegions(getCloseSignal(response)) });
      },
    },
    {
      method: 'POST',
      path: ENDPOINTS.vpnSessions,
      async handleRequest(request, response) {
        const leaseRequest = leaseRequestSchema.validateSync(await json(request));
        const result = await api.createLease(leaseRequest, getCloseSignal(response));
        if ('errorCode' in result) throw new Error(`no lease for region=${leaseRequest.region}`);
        sendJson(response, result.lease, 201);
      },
    },
    {
      method: 'DELETE',
      path: `${ENDPOINTS.vpnSessions}/`,
      async handleRequest(_request, response, url) {
        await api.deleteLease(getFileName(url.pathname), getCloseSignal(response));
        response.writeHead(204).end();
      },
    },
  ];
  return { routes, api };
}
