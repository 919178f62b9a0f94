/** The owner's endpoint set. docs/openapi.yaml is its contract. */
export const ENDPOINTS = {
  hash: '/v1/hash',
  url: '/v1/url',
  definitions: '/v1/definitions',
  noContent: '/v1/no-content',
  speedPing: '/v1/speed/ping',
  speedDownload: '/v1/speed/download',
  speedUpload: '/v1/speed/upload',
  vpnRegions: '/v1/vpn/regions',
  vpnSessions: '/v1/vpn/sessions',
} as const;
