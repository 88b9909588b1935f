export function createStyleServices() {
  return {};
}
