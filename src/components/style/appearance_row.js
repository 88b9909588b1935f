export function AppearanceRow() {
  return null;
}
