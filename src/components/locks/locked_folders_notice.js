export function LockedFoldersNotice() {
  return null;
}
