export function createLockServices() {
  return {};
}
