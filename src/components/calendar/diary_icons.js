export function DiaryIcons() {
  return null;
}
