export function createCalendarServices() {
  return {};
}
