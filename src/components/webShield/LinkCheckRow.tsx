export function LinkCheckRow() {
  return null;
}
