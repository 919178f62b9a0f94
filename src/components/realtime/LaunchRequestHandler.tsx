export function LaunchRequestHandler() {
  return null;
}
