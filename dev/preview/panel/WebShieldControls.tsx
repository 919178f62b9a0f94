export function WebShieldControls() {
  return null;
}
