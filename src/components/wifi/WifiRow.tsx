export function WifiRow() {
  return null;
}
