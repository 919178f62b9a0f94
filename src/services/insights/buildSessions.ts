import type { ActivityEvent, TimeRange, UsageEvent } from '../../types/insights';
import { SECOND_MS } from '../../utils/units';

/** The longest expected delay between the pause of an Activity and its stop. */
const STOP_DELAY_MS = 15 * SECOND_MS;

/** A period during which one Activity of an app was in the foreground. */
export interface Session extends TimeRange {
  packageName: string;
}

/** Events name an Activity's class but not its instance, so all instances share one state. */
interface ActivityState {
  packageName: string;
  resumedAtMs?: number;
  /** A resume during an open session: a duplicate, or swapped with the pause that follows it. */
  repeatedResumeAtMs?: number;
  /** The last pause that closed a session. */
  pausedAtMs?: number;
}

/** Pairs `events` into sessions. A session that is still open ends at `nowMs`. */
export function buildSessions(events: readonly UsageEvent[], nowMs: number): Session[] {
  const sessions: Session[] = [];
  const activities = new Map<string, ActivityState>();
  /** Infinity while the screen is off. */
  let screenOnSinceMs = -Infinity;

  function addSession(packageName: string, resumedAtMs: number | undefined, endMs: number) {
    if (resumedAtMs === undefined) return;
    const startMs = Math.max(resumedAtMs, screenOnSinceMs);
    if (endMs > startMs) sessions.push({ packageName, startMs, endMs });
  }

  function closeAllSessions(endMs: number) {
    for (const { packageName, resumedAtMs } of activities.values())
      addSession(packageName, resumedAtMs, endMs);
    activities.clear();
  }

  function applyActivityEvent(state: ActivityState, event: ActivityEvent): ActivityState {
    const { packageName, timestampMs } = event;
    const isOpen = state.resumedAtMs !== undefined;
    switch (event.type) {
      case 'resumed':
        return isOpen
          ? { ...state, repeatedResumeAtMs: timestampMs }
          : { packageName, resumedAtMs: timestampMs, pausedAtMs: state.pausedAtMs };
      case 'paused':
        addSession(packageName, state.resumedAtMs ?? state.repeatedResumeAtMs, timestampMs);
        return isOpen
          ? { ...state, resumedAtMs: undefined, pausedAtMs: timestampMs }
          : { packageName };
      case 'stopped':
        // Shortly after a pause, the stop belongs to the paused instance and not to its successor.
        if (timestampMs - (state.pausedAtMs ?? -Infinity) <= STOP_DELAY_MS) return state;
        addSession(packageName, state.resumedAtMs, timestampMs);
        return { packageName };
    }
  }

  for (const event of [...events].sort((first, second) => first.timestampMs - second.timestampMs)) {
    switch (event.type) {
      case 'screenOn':
      case 'unlock':
        screenOnSinceMs = Math.min(screenOnSinceMs, event.timestampMs);
        break;
      case 'screenOff':
      case 'shutdown':
        closeAllSessions(event.timestampMs);
        screenOnSinceMs = Infinity;
        break;
      case 'startup':
        // The device lost power at an unknown time, so the open sessions have no known end.
        activities.clear();
        screenOnSinceMs = event.timestampMs;
        break;
      default: {
        const key = `${event.packageName}/${event.className}`;
        const state = activities.get(key) ?? { packageName: event.packageName };
        activities.set(key, applyActivityEvent(state, event));
      }
    }
  }
  closeAllSessions(nowMs);
  return sessions;
}
