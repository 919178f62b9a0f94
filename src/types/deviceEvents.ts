import type { AppLockEvent } from './appLock';
import type { InsightsEvent } from './insights';
import type { RealtimeEvent } from './realtime';
import type { VpnEvent } from './vpn';
import type { WebShieldEvent } from './webShield';
import type { WifiEvent } from './wifi';

/** Sent by DeviceEvents.kt. */
export type DeviceEvent =
  | { type: 'screenOn' }
  | { type: 'screenOff' }
  | { type: 'protectionServiceStarted' }
  | AppLockEvent
  | InsightsEvent
  | RealtimeEvent
  | VpnEvent
  | WebShieldEvent
  | WifiEvent;

export type DeviceEventHandlers = {
  [Event in DeviceEvent as Event['type']]?: (event: Event) => Promise<void> | void;
};
