export function InsightsControls() {
  return null;
}
