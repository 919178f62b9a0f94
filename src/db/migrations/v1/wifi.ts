export const WIFI_SCHEMA: string[] = [];
