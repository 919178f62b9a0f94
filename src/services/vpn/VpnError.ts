import type { VpnEndCode } from '../../types/vpn';

export class VpnError extends Error {
  override name = 'VpnError';
  readonly code: VpnEndCode;

  constructor(code: VpnEndCode) {
    super(`VPN session ended with code=${code}`);
    this.code = code;
  }
}
