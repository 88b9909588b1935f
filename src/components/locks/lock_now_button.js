export function LockNowButton() {
  return null;
}
