/** Time since boot. It includes deep sleep and ignores changes to the wall clock. */
export interface Uptime {
  elapsedMs: number;
  bootCount: number;
}

export interface Clock {
  getNow(): Date;
  getUptime(): Uptime;
}
