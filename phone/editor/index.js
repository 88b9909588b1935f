export function createEditorServices() {
  return {};
}
