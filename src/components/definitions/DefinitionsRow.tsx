export function DefinitionsRow() {
  return null;
}
