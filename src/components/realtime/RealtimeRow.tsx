export function RealtimeRow() {
  return null;
}
