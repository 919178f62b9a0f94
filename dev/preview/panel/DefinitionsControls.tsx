export function DefinitionsControls() {
  return null;
}
