export function OverdueReminderRow() {
  return null;
}
