import type { Migration } from '../migrateDatabase';
import { APP_LOCK_SCHEMA } from './v1/appLock';
import { CLEANER_SCHEMA } from './v1/cleaner';
import { CORE_SCHEMA } from './v1/core';
import { INSIGHTS_SCHEMA } from './v1/insights';
import { PRIVACY_SCHEMA } from './v1/privacy';
import { REALTIME_SCHEMA } from './v1/realtime';
import { SCAN_SCHEMA } from './v1/scan';
import { SPEED_TEST_SCHEMA } from './v1/speedTest';
import { VAULT_SCHEMA } from './v1/vault';
import { VPN_SCHEMA } from './v1/vpn';
import { WIFI_SCHEMA } from './v1/wifi';

/** Never edit a released migration: append a new one. */
export const RECORD_MIGRATIONS: Migration[] = [
  [
    ...CORE_SCHEMA,
    ...SCAN_SCHEMA,
    ...APP_LOCK_SCHEMA,
    ...CLEANER_SCHEMA,
    ...INSIGHTS_SCHEMA,
    ...PRIVACY_SCHEMA,
    ...REALTIME_SCHEMA,
    ...SPEED_TEST_SCHEMA,
    ...VAULT_SCHEMA,
    ...VPN_SCHEMA,
    ...WIFI_SCHEMA,
  ],
];
