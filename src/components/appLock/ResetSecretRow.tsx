export function ResetSecretRow() {
  return null;
}
