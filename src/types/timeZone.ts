/** A calendar date as YYYY-MM-DD. Such strings sort in date order. */
export type LocalDate = string;

/**
 * The device's current time zone, read from Android on every call. Hermes caches the zone, so the
 * local getters of Date go stale in a process that outlives a change of zone.
 */
export interface TimeZone {
  /** Local time minus UTC at `instantMs`, including daylight saving time. */
  getUtcOffsetMs(instantMs: number): number;
}
