export const VAULT_SCHEMA: string[] = [];
