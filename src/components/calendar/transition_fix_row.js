export function TransitionFixRow() {
  return null;
}
