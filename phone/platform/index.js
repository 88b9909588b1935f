export function createPlatformServices() {
  return {};
}
