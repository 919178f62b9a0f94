export function PrivacyControls() {
  return null;
}
