export const VPN_SCHEMA: string[] = [];
