export function ScheduleRow() {
  return null;
}
