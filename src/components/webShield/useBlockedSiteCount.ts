export function useBlockedSiteCount(): number | undefined {
  return undefined;
}
