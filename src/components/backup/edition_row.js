export function EditionRow() {
  return null;
}
