export function FolderGate({children}) {
  return children;
}
