export const CLEANER_SCHEMA: string[] = [];
