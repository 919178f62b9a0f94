export const SPEED_TEST_SCHEMA: string[] = [];
