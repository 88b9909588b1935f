export function RestyleNotesSheet() {
  return null;
}
