export function WebShieldRow() {
  return null;
}
