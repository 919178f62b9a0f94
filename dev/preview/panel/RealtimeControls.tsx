export function RealtimeControls() {
  return null;
}
