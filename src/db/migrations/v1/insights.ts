export const INSIGHTS_SCHEMA: string[] = [];
