export function RealtimeNotice() {
  return null;
}
