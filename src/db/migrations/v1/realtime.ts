export const REALTIME_SCHEMA: string[] = [];
