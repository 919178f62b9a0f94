import type { AxiosInstance } from 'axios';
import type { VpnApi } from '../../types/vpn';
import { ENDPOINTS } from '../endpoints';
import { leaseReplySchema, regionsReplySchema } from './vpnSchemas';

export function createVpnApi(httpClient: AxiosInstance): VpnApi {
  return {
    async listRegions(signal) {
      const response = await httpClient.get<unknown>(ENDPOINTS.vpnRegions, { signal });
      return regionsReplySchema.validateSync(response.data).regions;
    },

    async createLease({ region, publicKey }, signal) {
      const { status, data } = await httpClient.post<unknown>(
        ENDPOINTS.vpnSessions,
        { region, publicKey },
        { signal, validateStatus: null },
      );
      if (status >= 300) return { errorCode: 'SERVER_REFUSED' };
      return leaseReplySchema.isValidSync(data) ? { lease: data } : { errorCode: 'INVALID_REPLY' };
    },

    async deleteLease(leaseId, signal) {
      await httpClient.delete(`${ENDPOINTS.vpnSessions}/${leaseId}`, { signal });
    },
  };
}
