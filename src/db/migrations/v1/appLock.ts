export const APP_LOCK_SCHEMA: string[] = [];
