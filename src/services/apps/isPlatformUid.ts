const FIRST_APPLICATION_UID = 10_000;
const UIDS_PER_USER = 100_000;

/** True for the uids that Android reserves for its own components, in any user profile. */
export function isPlatformUid(uid: number): boolean {
  return uid % UIDS_PER_USER < FIRST_APPLICATION_UID;
}
