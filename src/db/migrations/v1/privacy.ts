export const PRIVACY_SCHEMA: string[] = [];
